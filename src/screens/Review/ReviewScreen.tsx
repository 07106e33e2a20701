import { useNavigationState } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { CardSegment } from '../../components/CardSegment/CardSegment';
import { TabHeader } from '../../components/Header/TabHeader';
import { AnimatedList } from '../../components/List/AnimatedList';
import { PastHeader } from '../../components/PastHeader/PastHeader';
import { Screen } from '../../components/Screen/Screen';
import { SourcedTaskRow } from '../../components/TaskRow/SourcedTaskRow';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectReviewFeed } from '../../store/review/reviewSelectors';
import { PastEventRow } from './components/PastEventRow';
import { ReviewCard } from './components/ReviewCard';
import { ReviewHero } from './components/ReviewHero';
import { ReviewStatus } from './components/ReviewStatus';
import { SummariesHeader, SummaryRow } from './components/Summaries';
import { buildReviewEntries, type ReviewEntry } from './reviewEntries';
import { useStableOrder } from './useStableOrder';

export function ReviewScreen() {
  // Unlike focus, this stays true while Detail covers the tab.
  const isSelected = useNavigationState(
    ({ index, routes }) => routes[index]?.name === 'Review',
  );
  const feed = useAppSelector(selectReviewFeed);
  const cards = useStableOrder(feed.cards, isSelected);
  const summaries = useStableOrder(feed.summaries, isSelected);
  const [isPastExpanded, setIsPastExpanded] = useState(false);
  const { past } = feed;
  const entries = useMemo(
    () => buildReviewEntries({ cards, summaries, past }, isPastExpanded),
    [cards, isPastExpanded, past, summaries],
  );

  const renderEntry = (entry: ReviewEntry) => {
    switch (entry.kind) {
      case 'hero':
        return <ReviewHero />;
      case 'card':
        return <ReviewCard screenshotId={entry.screenshotId} />;
      case 'summaries-heading':
        return <SummariesHeader screenshots={entry.screenshots} />;
      case 'status':
        return <ReviewStatus />;
      case 'past-heading':
        return (
          <PastHeader
            items={entry.items}
            isExpanded={entry.isExpanded}
            onToggle={setIsPastExpanded}
          />
        );
      default:
        return (
          <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
            {entry.kind === 'summary' && (
              <SummaryRow screenshot={entry.screenshot} />
            )}
            {entry.kind === 'past-event' && (
              <PastEventRow event={entry.event} />
            )}
            {entry.kind === 'past-task' && <SourcedTaskRow task={entry.task} />}
          </CardSegment>
        );
    }
  };

  return (
    <Screen>
      <AnimatedList
        entries={entries}
        viewKey={isSelected ? 'selected' : 'hidden'}
        initialEntryCount={3}
        renderEntry={renderEntry}
        header={<TabHeader title="Review" caption="Due soon, then newest" />}
      />
    </Screen>
  );
}
