import './SystemPrompt.css';
import { ModalDialog } from '../components/ModalDialog';
import { usePhoneField } from '../hooks/useDevice';
import { PhotoSelection } from './PhotoSelection';
import { useCurrentPrompt } from './promptQueue';

export function SystemPrompt() {
  const platform = usePhoneField('platform');
  const currentPrompt = useCurrentPrompt();
  if (!currentPrompt) return null;

  const { id, prompt, onAnswer } = currentPrompt;
  if (prompt.kind === 'photoSelection')
    return <PhotoSelection key={id} onAnswer={onAnswer} />;

  return (
    <ModalDialog
      key={id}
      role="alertdialog"
      aria-label={prompt.title}
      className={`system-prompt system-alert ${platform}`}
      onCancel={() => onAnswer('deny')}
    >
      <header>
        <h2>{prompt.title}</h2>
        {prompt.message && <p>{prompt.message}</p>}
      </header>
      {prompt.buttons.map(({ label, answer }) => (
        <button key={answer} onClick={() => onAnswer(answer)}>
          {label}
        </button>
      ))}
    </ModalDialog>
  );
}
