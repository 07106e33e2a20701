import { toEndTimestamp } from '../../domain/dates';
import type { ExtractedTask } from '../../domain/screenshot';
import { formatDateValue, toMidSentence } from '../../format/formatDates';
import { formatAmbiguities } from '../../format/formatEvents';
import { useNow } from '../../hooks/useAppSelector';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { styles } from './TaskRow.styles';

export function TaskSummary({
  task,
  sourceTitle,
}: {
  task: ExtractedTask;
  sourceTitle?: string;
}) {
  const now = useNow();
  const { due, remindAt, state } = task;
  const isDone = state === 'done';
  const isOverdue = !isDone && due !== null && toEndTimestamp(due) <= now;
  const formatInSentence = (dateValue: string) =>
    toMidSentence(formatDateValue(dateValue, now));

  return (
    <Column gap={1}>
      <Text
        variant="rowTitle"
        color={isDone ? 'secondaryText' : 'text'}
        style={isDone && styles.doneText}
      >
        {task.text}
      </Text>
      <Text variant="detail" color="secondaryText" numberOfLines={2}>
        {due === null ? (
          (sourceTitle ?? 'No due date')
        ) : (
          <>
            <Text
              variant="detail"
              color={isOverdue ? 'error' : 'secondaryText'}
            >
              {isOverdue ? 'Was due' : 'Due'} {formatInSentence(due)}
            </Text>
            {sourceTitle && ` · ${sourceTitle}`}
          </>
        )}
      </Text>
      {state === 'reminded' && (
        <Text variant="detail" color="primary">
          Reminder{' '}
          {remindAt === null ? 'without a time' : formatInSentence(remindAt)}
        </Text>
      )}
      {state === 'open' && task.dateAmbiguities.length > 0 && (
        <Text variant="chip" color="onWarning">
          {formatAmbiguities(task.dateAmbiguities)}
        </Text>
      )}
    </Column>
  );
}
