import { useState } from 'react';
import { ModalDialog } from '../components/ModalDialog';
import { PhotoGrid } from '../components/PhotoGrid';
import { toggleItem } from '../components/toggleItem';
import type { PromptAnswer } from '../fakes/prompts';
import { usePhoneField } from '../hooks/useDevice';

/** The OS picker that sets which photos the app sees under limited access. */
export function PhotoSelection({
  onAnswer,
}: {
  onAnswer: (answer: PromptAnswer) => void;
}) {
  const [selectedIds, setSelectedIds] = useState(
    usePhoneField('limitedAssetIds'),
  );
  const cancelSelection = () => onAnswer('deny');

  return (
    <ModalDialog
      aria-label="Select Photos"
      className="system-prompt photo-selection"
      onCancel={cancelSelection}
    >
      <header>
        <button onClick={cancelSelection}>Cancel</button>
        <h2>Select Photos</h2>
        <button onClick={() => onAnswer(selectedIds)}>Done</button>
      </header>
      <PhotoGrid
        renderControl={({ assetId }, photoName) => (
          <label>
            <input
              type="checkbox"
              aria-label={photoName}
              checked={selectedIds.includes(assetId)}
              onChange={() => setSelectedIds(toggleItem(selectedIds, assetId))}
            />
          </label>
        )}
      />
    </ModalDialog>
  );
}
