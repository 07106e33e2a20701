import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { getAlternativeTimings } from '../../domain/alternativeTimings';
import { toWallTime } from '../../domain/dates';
import { type EventTiming, getEventRange } from '../../domain/eventTiming';
import { moveStart, toggleAllDay } from '../../domain/itemForms';
import type { ExtractedEvent } from '../../domain/screenshot';
import { formatDateValue, toMidSentence } from '../../format/formatDates';
import { formatAmbiguities } from '../../format/formatEvents';
import { useNow } from '../../hooks/useAppSelector';
import { Button } from '../Button/Button';
import { pickDateTime } from '../DateTimeSheet/DateTimeSheet';
import { SelectField } from '../Field/Field';
import { Row } from '../Layout/Layout';
import { SwitchRow } from '../SwitchRow/SwitchRow';

interface TimingFieldsProps {
  timing: EventTiming;
  /** The event as it was before editing. */
  event: ExtractedEvent;
  endError?: string;
  onChange: (timing: EventTiming) => void;
}

export function TimingFields({
  timing,
  event,
  endError,
  onChange,
}: TimingFieldsProps) {
  const now = useNow();
  const ambiguities = timing.start === event.start ? event.dateAmbiguities : [];
  const alternatives = getAlternativeTimings(timing, ambiguities);
  const end =
    timing.end ??
    (timing.allDay ? timing.start : toWallTime(getEventRange(timing).end));

  const pickStart = async () => {
    const start = await pickDateTime({
      title: 'Starts',
      initialValue: timing.start,
    });
    if (start) onChange(moveStart(timing, start));
  };
  const pickEnd = async () => {
    const pickedEnd = await pickDateTime({ title: 'Ends', initialValue: end });
    if (pickedEnd) onChange({ ...timing, end: pickedEnd });
  };

  return (
    <>
      <SwitchRow
        label="All-day"
        isOn={timing.allDay}
        onChange={() => onChange(toggleAllDay(timing, event))}
      />
      <Row wrap gap={8} align="flex-start">
        <SelectField
          label="Starts"
          value={formatDateValue(timing.start, now)}
          warning={formatAmbiguities(ambiguities)}
          onPress={pickStart}
        >
          {alternatives.map(alternative => (
            <Button
              key={alternative.start}
              label={`Use ${toMidSentence(formatDateValue(alternative.start, now))}`}
              variant="outline"
              icon={ArrowLeftRight}
              onPress={() => onChange(alternative)}
            />
          ))}
        </SelectField>
        <SelectField
          label="Ends"
          value={formatDateValue(end, now)}
          error={endError}
          onPress={pickEnd}
        />
      </Row>
    </>
  );
}
