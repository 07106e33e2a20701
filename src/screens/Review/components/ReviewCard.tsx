import { memo } from 'react';
import { Card } from '../../../components/Card/Card';
import { Chip } from '../../../components/Chip/Chip';
import { EventCard } from '../../../components/EventCard/EventCard';
import { Column, Row } from '../../../components/Layout/Layout';
import { TaskRow } from '../../../components/TaskRow/TaskRow';
import { Text } from '../../../components/Text/Text';
import { ThumbnailButton } from '../../../components/Thumbnail/ThumbnailButton';
import { Touchable } from '../../../components/Touchable/Touchable';
import { hasEnded } from '../../../domain/eventTiming';
import { formatCaptureDay } from '../../../format/formatDates';
import { useNow, useScreenshot } from '../../../hooks/useAppSelector';
import { useOpenDetail } from '../../../hooks/useOpenDetail';
import { useRunDecision } from '../../../hooks/useRunDecision';
import { CATEGORY_APPEARANCE } from '../../../theme/categoryAppearance';
import { useTextLayout } from '../../../theme/useTextLayout';
import { finishReview } from '../reviewInteractions';
import { styles } from '../ReviewScreen.styles';

const MAX_KEY_POINT_COUNT = 3;

/** Selects its own record, so that it shows the last decision while it leaves the feed. */
export const ReviewCard = memo(function ReviewCard({
  screenshotId,
}: {
  screenshotId: string;
}) {
  const now = useNow();
  const { isCompact } = useTextLayout();
  const runDecision = useRunDecision();
  const openDetail = useOpenDetail(screenshotId);
  const screenshot = useScreenshot(screenshotId);
  if (!screenshot) return null;

  const { title, summary } = screenshot;
  const keyPoints = screenshot.keyPoints
    .filter(keyPoint => !summary.includes(keyPoint))
    .slice(0, MAX_KEY_POINT_COUNT);
  const events = screenshot.events.filter(event => !hasEnded(event, now));
  const tasks = screenshot.tasks.filter(task => !task.isStale);

  return (
    <Column role="article" aria-label={title} style={styles.block}>
      <Card gap={10}>
        <Row align="flex-start">
          <ThumbnailButton screenshot={screenshot} width={60} />
          <Column fill>
            <Row wrap spread gap={4} style={styles.cardHeader}>
              <Row wrap gap={8}>
                <Chip {...CATEGORY_APPEARANCE[screenshot.category]} />
                {!isCompact && (
                  <Text variant="caption" color="secondaryText">
                    {formatCaptureDay(screenshot.capturedAt, now)}
                  </Text>
                )}
              </Row>
              <Touchable onPress={() => runDecision(finishReview(screenshot))}>
                <Chip label="Done" tone="plain" isLarge />
              </Touchable>
            </Row>
            <Touchable
              accessibilityHint="Opens the details"
              onPress={openDetail}
            >
              <Text variant="cardTitle">{title}</Text>
              <Text variant="detail" color="secondaryText">
                {summary}
              </Text>
            </Touchable>
          </Column>
        </Row>
        {keyPoints.length > 0 && (
          <Column gap={2}>
            {keyPoints.map((keyPoint, index) => (
              <Row key={index} gap={6} align="flex-start">
                <Text aria-hidden variant="detail" color="primary">
                  •
                </Text>
                <Column fill>
                  <Text variant="detail" numberOfLines={2}>
                    {keyPoint}
                  </Text>
                </Column>
              </Row>
            ))}
          </Column>
        )}
        {events.map(event => (
          <EventCard key={event.id} event={event} />
        ))}
        {tasks.length > 0 && (
          <Column style={styles.tasks}>
            {tasks.map(task => (
              <TaskRow key={task.id} task={task} />
            ))}
          </Column>
        )}
      </Card>
    </Column>
  );
});
