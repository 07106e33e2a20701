import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTransition } from 'react';
import { toTimestamp } from '../../../src/domain/dates';
import type { PhoneState } from '../../fakes/phoneState';
import { SAMPLE_WEEK_TIME } from '../../fakes/samples';
import { useDevice, usePhoneField } from '../../hooks/useDevice';
import type { Options } from '../controls/ChoiceProps';
import { RadioGroup } from '../controls/RadioGroup';
import { Section } from '../controls/Section';
import { Switch } from '../controls/Switch';

const PLATFORMS: Options<PhoneState['platform']> = [
  ['ios', 'iOS'],
  ['android', 'Android'],
];
const APP_STATES: Options<boolean> = [
  [true, 'Foreground'],
  [false, 'Background'],
];
const CLOCKS: Options<boolean> = [
  [false, 'Now'],
  [true, 'Samples’ week'],
];
const TEXT_SCALES: Options<number> = [
  [1, '100%'],
  [2, '200%'],
];

function getClockOffset(isSampleWeek: boolean): number {
  return isSampleWeek ? toTimestamp(SAMPLE_WEEK_TIME) - Date.now() : 0;
}

export function PhoneSection() {
  const { phone, changeOutsideApp, relaunch, runBackgroundTask } = useDevice();
  const [isTaskRunning, startTask] = useTransition();

  return (
    <Section title="Phone" icon={Smartphone}>
      <RadioGroup
        label="Platform"
        options={PLATFORMS}
        value={usePhoneField('platform')}
        onChange={platform => relaunch({ platform })}
      />
      <RadioGroup
        label="App"
        options={APP_STATES}
        value={usePhoneField('isForeground')}
        onChange={isForeground => phone.setState({ isForeground })}
      />
      <RadioGroup
        label="Clock"
        options={CLOCKS}
        value={usePhoneField('clockOffsetMs') !== 0}
        onChange={isSampleWeek =>
          changeOutsideApp({ clockOffsetMs: getClockOffset(isSampleWeek) })
        }
      />
      <RadioGroup
        label="Text size"
        options={TEXT_SCALES}
        value={usePhoneField('textScale')}
        onChange={textScale => phone.setState({ textScale })}
      />
      <Switch
        label="Online"
        isOn={usePhoneField('isOnline')}
        onChange={isOnline => phone.setState({ isOnline })}
      />
      <Switch
        label="Asks before deleting photos"
        isOn={usePhoneField('confirmsDeletion')}
        onChange={confirmsDeletion => relaunch({ confirmsDeletion })}
      />
      <button
        disabled={isTaskRunning}
        onClick={() => startTask(runBackgroundTask)}
      >
        {isTaskRunning ? 'Running…' : 'Run background task'}
      </button>
    </Section>
  );
}
