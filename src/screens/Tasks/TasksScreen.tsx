import ListChecks from 'lucide-react-native/icons/list-checks';
import { useMemo, useState } from 'react';
import { CardSegment } from '../../components/CardSegment/CardSegment';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { FilterChip } from '../../components/FilterChip/FilterChip';
import { TabHeader } from '../../components/Header/TabHeader';
import { Row } from '../../components/Layout/Layout';
import { AnimatedList } from '../../components/List/AnimatedList';
import { PastHeader } from '../../components/PastHeader/PastHeader';
import { Screen } from '../../components/Screen/Screen';
import { SourcedTaskRow } from '../../components/TaskRow/SourcedTaskRow';
import { Text } from '../../components/Text/Text';
import type { TaskGroups } from '../../domain/taskGroups';
import { formatNumber, joinParts } from '../../format/formatCount';
import { useAddScreenshotsAction } from '../../hooks/useAddScreenshotsAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectTaskGroups } from '../../store/items/itemSelectors';
import {
  buildTaskEntries,
  countOpenTasks,
  type TaskEntry,
  type TaskFilter,
} from './taskEntries';
import { styles } from './TasksScreen.styles';

function formatCaption({ overdue, today }: TaskGroups): string {
  const counts = [
    overdue.length > 0 && `${overdue.length} overdue`,
    today.length > 0 && `${today.length} due today`,
  ];
  return joinParts(counts, ', ') || 'Nothing due today';
}

export function TasksScreen() {
  const addAction = useAddScreenshotsAction();
  const groups = useAppSelector(selectTaskGroups);
  const [filter, setFilter] = useState<TaskFilter>('open');
  const [isPastExpanded, setIsPastExpanded] = useState(false);
  const entries = useMemo(
    () => buildTaskEntries(groups, filter, isPastExpanded),
    [filter, groups, isPastExpanded],
  );
  const counts = { open: countOpenTasks(groups), done: groups.done.length };

  const renderEntry = (entry: TaskEntry) => {
    switch (entry.kind) {
      case 'heading':
        return (
          <CardSegment isFirst hasDivider={false}>
            <Text
              role="heading"
              variant="groupLabel"
              color={entry.key === 'overdue' ? 'error' : 'primary'}
              style={styles.groupLabel}
            >
              {entry.title}
            </Text>
          </CardSegment>
        );
      case 'task':
        return (
          <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
            <SourcedTaskRow task={entry.task} />
          </CardSegment>
        );
      case 'past-heading':
        return (
          <PastHeader
            items={{ events: [], tasks: entry.tasks }}
            isExpanded={entry.isExpanded}
            onToggle={setIsPastExpanded}
          />
        );
    }
  };

  const header = (
    <>
      <TabHeader title="Tasks" caption={formatCaption(groups)} />
      <Row role="radiogroup" aria-label="Show" wrap gap={8}>
        <FilterChip
          label={`Open ${formatNumber(counts.open)}`}
          isSelected={filter === 'open'}
          onPress={() => setFilter('open')}
        />
        <FilterChip
          label={`Done ${formatNumber(counts.done)}`}
          isSelected={filter === 'done'}
          onPress={() => setFilter('done')}
        />
      </Row>
    </>
  );
  const emptyState =
    filter === 'open' ? (
      <EmptyState
        icon={ListChecks}
        title="No open tasks"
        message="To-dos and deadlines from your screenshots are collected here."
        action={addAction}
      />
    ) : (
      <EmptyState
        icon={ListChecks}
        tone="neutral"
        title="Nothing done yet"
        message="Tick off an open task and it moves here."
      />
    );

  return (
    <Screen>
      <AnimatedList
        entries={entries}
        viewKey={filter}
        renderEntry={renderEntry}
        header={header}
        initialEntryCount={10}
        footer={counts[filter] === 0 ? emptyState : null}
      />
    </Screen>
  );
}
