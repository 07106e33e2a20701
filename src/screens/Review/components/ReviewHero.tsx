import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { Button } from '../../../components/Button/Button';
import { Hero } from '../../../components/Hero/Hero';
import { Column } from '../../../components/Layout/Layout';
import { Text } from '../../../components/Text/Text';
import { formatNumber, formatItemCounts } from '../../../format/formatCount';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useRunDecision } from '../../../hooks/useRunDecision';
import {
  selectReviewCount,
  selectReviewFeed,
} from '../../../store/review/reviewSelectors';
import { useTextLayout } from '../../../theme/useTextLayout';
import { addAllEvents } from '../reviewInteractions';
import { styles } from '../ReviewScreen.styles';
import { ProgressRing } from './ProgressRing';

export function ReviewHero() {
  const runDecision = useRunDecision();
  const { isCompact } = useTextLayout();
  const { undecided, reviewedTodayCount } = useAppSelector(selectReviewFeed);
  const reviewCount = useAppSelector(selectReviewCount);
  return (
    <Column style={styles.block}>
      <Hero
        title={`${formatNumber(reviewCount)} to review`}
        accessory={
          <ProgressRing
            doneCount={reviewedTodayCount}
            totalCount={reviewedTodayCount + reviewCount}
          />
        }
      >
        {undecided.events.length > 0 ? (
          <Button
            label={`${isCompact ? 'Add all' : 'Add all events'} (${undecided.events.length})`}
            icon={CalendarCheck}
            style={styles.heroAction}
            onPress={() => runDecision(addAllEvents(undecided.events))}
          />
        ) : (
          <Text color="onTint">{formatItemCounts(undecided)}</Text>
        )}
      </Hero>
    </Column>
  );
}
