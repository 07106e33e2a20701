import { MAX_LENGTHS } from '@snapsprig/contract';
import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flag from 'lucide-react-native/icons/flag';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Timer from 'lucide-react-native/icons/timer';
import { getTimeOnDay, toTimestamp, toWallTime } from '../../domain/dates';
import {
  getReminderPresets,
  MORNING_HOUR,
  type ReminderPreset,
} from '../../domain/reminderPresets';
import { formatDayAndTime, toMidSentence } from '../../format/formatDates';
import { formatAmbiguities } from '../../format/formatEvents';
import { useNow } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { createDecision } from '../../interactions/decisions';
import { removeReminder, setReminder } from '../../store/items/taskThunks';
import { pickDateTime } from '../DateTimeSheet/DateTimeSheet';
import { FormTextField } from '../Field/FormTextField';
import { Column } from '../Layout/Layout';
import { ListRow, type ListRowProps } from '../ListRow/ListRow';
import { Notice } from '../Notice/Notice';
import { Sheet } from '../Sheet/Sheet';
import { type TaskFormProps, useTaskForm } from '../TaskSheet/useTaskForm';

const PRESET_APPEARANCE: Record<
  ReminderPreset['name'],
  { label: string; icon: LucideIcon }
> = {
  'when-due': { label: 'When due', icon: Flag },
  'evening-before': { label: 'The evening before', icon: Sunset },
  'in-one-hour': { label: 'In 1 hour', icon: Timer },
  'this-evening': { label: 'This evening', icon: Moon },
  'tomorrow-morning': { label: 'Tomorrow morning', icon: Sunrise },
};

export function ReminderSheet({ task, close }: TaskFormProps) {
  const now = useNow();
  const { requiresDueTime } = useServices().reminders;
  const { form, isBusy, submitDecision, dismissSheet } = useTaskForm({
    task,
    close,
  });
  const isReminded = task.state === 'reminded';

  const submitAlarm = (alarmAt: number | null) =>
    form.handleSubmit(({ text }) => {
      const message =
        alarmAt === null
          ? 'Added to your reminders'
          : `Reminder set for ${toMidSentence(formatDayAndTime(alarmAt, now))}`;
      return submitDecision(
        createDecision(message, setReminder(task, { text, alarmAt })),
      );
    })();

  const pickAlarm = async () => {
    const initialValue =
      task.remindAt ??
      toWallTime(getTimeOnDay(now, { dayOffset: 1, hour: MORNING_HOUR }));
    const pickedTime = await pickDateTime({
      title: 'Remind me',
      initialValue,
      mustBeFuture: true,
    });
    if (pickedTime) await submitAlarm(toTimestamp(pickedTime));
  };

  const rows: ListRowProps[] = getReminderPresets(task.due, now).map(
    ({ name, alarmAt }) => ({
      ...PRESET_APPEARANCE[name],
      value: formatDayAndTime(alarmAt, now),
      onPress: () => submitAlarm(alarmAt),
    }),
  );
  rows.push({
    label: 'Pick a time',
    icon: CalendarClock,
    hasChevron: true,
    onPress: pickAlarm,
  });
  if (!requiresDueTime)
    rows.push({
      label: 'No time',
      icon: ListTodo,
      onPress: () => submitAlarm(null),
    });
  if (isReminded) {
    rows.push({
      label: 'Remove reminder',
      icon: BellOff,
      tone: 'error',
      onPress: () =>
        submitDecision(
          createDecision('Reminder removed', removeReminder(task)),
        ),
    });
  }

  return (
    <Sheet
      title={isReminded ? 'Change reminder' : 'Create reminder'}
      onDismiss={dismissSheet}
    >
      <FormTextField
        control={form.control}
        name="text"
        label="Reminder"
        maxLength={MAX_LENGTHS.taskText}
      />
      {task.dateAmbiguities.length > 0 && (
        <Notice
          title="Check the due date"
          message={formatAmbiguities(task.dateAmbiguities)}
        />
      )}
      <Column>
        {rows.map(row => (
          <ListRow key={row.label} disabled={isBusy} {...row} />
        ))}
      </Column>
    </Sheet>
  );
}
