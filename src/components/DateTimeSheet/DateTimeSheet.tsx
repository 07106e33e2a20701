import { useState } from 'react';
import { isDateOnly, toLocalDate, toTimestamp } from '../../domain/dates';
import { MORNING_HOUR } from '../../domain/reminderPresets';
import { formatDateValue } from '../../format/formatDates';
import { useNow } from '../../hooks/useAppSelector';
import { Button } from '../Button/Button';
import { Column } from '../Layout/Layout';
import { type CloseOverlay, showOverlay } from '../Overlay/overlayStack';
import { Sheet } from '../Sheet/Sheet';
import { SwitchRow } from '../SwitchRow/SwitchRow';
import { Text } from '../Text/Text';
import { MonthGrid } from './MonthGrid';
import { parseTimeEntry, toTimeEntry } from './timeEntry';
import { TimePicker } from './TimePicker';

interface DateTimeOptions {
  title: string;
  /** A date value. Its form decides whether the sheet starts with a time. */
  initialValue: string;
  /** Offers a switch between a date and a date with a time. */
  isTimeOptional?: boolean;
  mustBeFuture?: boolean;
}

function DateTimeSheet({
  title,
  initialValue,
  isTimeOptional,
  mustBeFuture,
  close,
}: DateTimeOptions & { close: CloseOverlay<string> }) {
  const now = useNow();
  const initial = new Date(toTimestamp(initialValue));
  const [date, setDate] = useState(toLocalDate(initial.getTime()));
  const [hasTime, setHasTime] = useState(!isDateOnly(initialValue));
  const [timeEntry, setTimeEntry] = useState(
    toTimeEntry(
      hasTime
        ? initial.getHours() * 60 + initial.getMinutes()
        : MORNING_HOUR * 60,
    ),
  );

  const time = parseTimeEntry(timeEntry);
  const value = hasTime && time ? `${date}T${time.text}:00` : date;
  const getError = () => {
    if (hasTime && !time) return 'Enter a valid hour and minute.';
    return mustBeFuture && toTimestamp(value) <= now
      ? 'Pick a time in the future.'
      : null;
  };
  const error = getError();

  return (
    <Sheet
      title={title}
      onDismiss={() => close()}
      footer={
        <Column gap={8} aria-live="polite">
          <Text
            variant="label"
            color={error ? 'error' : 'secondaryText'}
            isCentered
          >
            {error ?? formatDateValue(value, now)}
          </Text>
          <Button
            label="Set"
            isLarge
            disabled={error !== null}
            onPress={() => close(value)}
          />
        </Column>
      }
    >
      <MonthGrid selectedDate={date} onSelect={setDate} />
      {isTimeOptional && (
        <SwitchRow label="Time" isOn={hasTime} onChange={setHasTime} />
      )}
      {hasTime && <TimePicker entry={timeEntry} onChange={setTimeEntry} />}
    </Sheet>
  );
}

/** Resolves with a date or a wall time, or with undefined if the sheet is dismissed. */
export function pickDateTime(options: DateTimeOptions) {
  return showOverlay<string>(close => (
    <DateTimeSheet {...options} close={close} />
  ));
}
