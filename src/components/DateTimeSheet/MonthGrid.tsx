import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState } from 'react';
import { View } from 'react-native';
import { getWeekStartByLocale } from 'weekstart';
import { getTimeOnDay, toLocalDate, toTimestamp } from '../../domain/dates';
import { getDeviceLocale } from '../../domain/locale';
import { formatDate } from '../../format/formatDates';
import { useNow } from '../../hooks/useAppSelector';
import { IconButton } from '../IconButton/IconButton';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './MonthGrid.styles';

const DAYS_PER_WEEK = 7;
/** Enough for any month, so that the sheet keeps its height. */
const WEEK_COUNT = 6;

/** Returns the timestamps of the days shown for the month that begins at `firstDay`, by week. */
function getWeeks(firstDay: dayjs.Dayjs): number[][] {
  const leadingDayCount =
    (firstDay.day() - getWeekStartByLocale(getDeviceLocale()) + DAYS_PER_WEEK) %
    DAYS_PER_WEEK;
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      getTimeOnDay(firstDay.valueOf(), {
        dayOffset: weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount,
      }),
    ),
  );
}

interface MonthGridProps {
  /** `YYYY-MM-DD`. */
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function MonthGrid({ selectedDate, onSelect }: MonthGridProps) {
  const styles = useStyles();
  const today = toLocalDate(useNow());
  const [firstDay, setFirstDay] = useState(() =>
    dayjs(toTimestamp(selectedDate)).startOf('month'),
  );
  const addMonths = (monthCount: number) =>
    setFirstDay(firstDay.add(monthCount, 'month'));
  const weeks = getWeeks(firstDay);

  const renderDay = (day: number) => {
    if (!firstDay.isSame(day, 'month'))
      return <View key={day} style={styles.day} />;
    const date = toLocalDate(day);
    const isSelected = date === selectedDate;
    return (
      <Touchable
        key={day}
        role="radio"
        aria-label={formatDate(day, 'fullDate')}
        aria-checked={isSelected}
        onPress={() => onSelect(date)}
        style={[
          styles.day,
          date === today && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <Text
          variant="label"
          color={isSelected ? 'onPrimary' : 'text'}
          numberOfLines={1}
          isCentered
        >
          {new Date(day).getDate()}
        </Text>
      </Touchable>
    );
  };

  return (
    <Column style={styles.grid}>
      <Row gap={0}>
        <IconButton
          icon={ChevronsLeft}
          label="Previous year"
          variant="plain"
          onPress={() => addMonths(-12)}
        />
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          variant="plain"
          onPress={() => addMonths(-1)}
        />
        <Column fill aria-live="polite">
          <Text variant="cardTitle" isCentered>
            {formatDate(firstDay.valueOf(), 'monthYear')}
          </Text>
        </Column>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          variant="plain"
          onPress={() => addMonths(1)}
        />
        <IconButton
          icon={ChevronsRight}
          label="Next year"
          variant="plain"
          onPress={() => addMonths(12)}
        />
      </Row>
      <Row aria-hidden gap={0} style={styles.weekdays}>
        {weeks[0]?.map(day => (
          <Column key={day} fill>
            <Text variant="chip" color="secondaryText" isCentered>
              {formatDate(day, 'weekdayNarrow')}
            </Text>
          </Column>
        ))}
      </Row>
      <Column role="radiogroup" aria-label="Day">
        {weeks.map(week => (
          <Row key={week[0]} gap={0}>
            {week.map(renderDay)}
          </Row>
        ))}
      </Column>
    </Column>
  );
}
