import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ModelMode } from '../../fakes/phoneState';
import { useDevice, usePhoneField } from '../../hooks/useDevice';
import type { Options } from '../controls/ChoiceProps';
import { Section } from '../controls/Section';
import { Select } from '../controls/Select';

const MODEL_MODES: Options<ModelMode> = [
  ['relay', 'Real relay'],
  ['canned', 'Canned'],
  ['malformedTwice', 'Malformed twice'],
  ['slow', 'Slow'],
  ['busy', 'Busy (429)'],
  ['serverError', 'Server error (500)'],
];

export function ModelSection() {
  const { phone } = useDevice();

  return (
    <Section title="Model" icon={Sparkles}>
      <Select
        label="Model reply"
        options={MODEL_MODES}
        value={usePhoneField('modelMode')}
        onChange={modelMode => phone.setState({ modelMode })}
      />
    </Section>
  );
}
