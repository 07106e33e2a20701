import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { TextInput } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme/useTextLayout';
import { FilterChip } from '../FilterChip/FilterChip';
import { IconButton } from '../IconButton/IconButton';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { parseTimeEntry, type TimeEntry, toTimeEntry } from './timeEntry';
import { useStyles } from './TimePicker.styles';

const STEPPERS = [
  { part: 'hour', label: 'Hour', stepMinutes: 60, stepLabel: '1 hour' },
  { part: 'minute', label: 'Minute', stepMinutes: 5, stepLabel: '5 minutes' },
] as const;

interface TimePickerProps {
  entry: TimeEntry;
  onChange: (entry: TimeEntry) => void;
}

/** Sets a time by stepping or by typing. */
export function TimePicker({ entry, onChange }: TimePickerProps) {
  const styles = useStyles();
  const addMinutes = (minutes: number) =>
    onChange(toTimeEntry((parseTimeEntry(entry)?.minuteOfDay ?? 0) + minutes));

  return (
    <Row wrap gap={8}>
      {STEPPERS.map(({ part, label, stepMinutes, stepLabel }) => (
        <Row key={part} fill basis={130} gap={0} style={styles.stepper}>
          <IconButton
            icon={Minus}
            label={`${stepLabel} earlier`}
            variant="plain"
            onPress={() => addMinutes(-stepMinutes)}
          />
          <Column fill>
            <Text
              aria-hidden
              variant="caption"
              color="secondaryText"
              numberOfLines={1}
              isCentered
            >
              {label}
            </Text>
            <TextInput
              aria-label={label}
              inputMode="numeric"
              returnKeyType="done"
              maxLength={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              selectTextOnFocus
              value={entry[part]}
              onChangeText={text => onChange({ ...entry, [part]: text })}
              style={styles.input}
            />
          </Column>
          <IconButton
            icon={Plus}
            label={`${stepLabel} later`}
            variant="plain"
            onPress={() => addMinutes(stepMinutes)}
          />
        </Row>
      ))}
      {entry.period !== null && (
        <Row
          role="radiogroup"
          aria-label="AM or PM"
          gap={8}
          style={styles.periods}
        >
          {(['AM', 'PM'] as const).map(period => (
            <FilterChip
              key={period}
              label={period}
              isSelected={entry.period === period}
              onPress={() => onChange({ ...entry, period })}
            />
          ))}
        </Row>
      )}
    </Row>
  );
}
