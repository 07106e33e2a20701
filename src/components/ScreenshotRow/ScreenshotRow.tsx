import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { getUndecidedItems } from '../../domain/review';
import { hasResult, type Screenshot } from '../../domain/screenshot';
import { getSearchExcerpt } from '../../domain/search';
import { formatCount } from '../../format/formatCount';
import { formatCaptureDay } from '../../format/formatDates';
import { useNow } from '../../hooks/useAppSelector';
import { useOpenDetail } from '../../hooks/useOpenDetail';
import { useVerifyOriginal } from '../../hooks/useVerifyOriginal';
import { CATEGORY_APPEARANCE } from '../../theme/categoryAppearance';
import { Chip } from '../Chip/Chip';
import { Column, Row } from '../Layout/Layout';
import { StatusChip } from '../StatusChip/StatusChip';
import { Text } from '../Text/Text';
import { Thumbnail } from '../Thumbnail/Thumbnail';
import { Touchable } from '../Touchable/Touchable';
import { HighlightedText } from './HighlightedText';
import { useStyles } from './ScreenshotRow.styles';

interface ScreenshotRowProps {
  screenshot: Screenshot;
  /** Folded search terms to show and highlight. */
  terms?: readonly string[];
}

function getDescription({ screenshot, terms }: ScreenshotRowProps): string {
  if (!hasResult(screenshot))
    return screenshot.error ?? 'Its summary will appear here.';
  return terms ? getSearchExcerpt(screenshot, terms) : screenshot.summary;
}

export const ScreenshotRow = memo(function ScreenshotRow({
  screenshot,
  terms,
}: ScreenshotRowProps) {
  const styles = useStyles();
  const openDetail = useOpenDetail(screenshot.id);
  const now = useNow();
  useVerifyOriginal(screenshot.id);
  const { events, tasks } = getUndecidedItems(screenshot, now);

  return (
    <Touchable testID="screenshot-row" style={styles.row} onPress={openDetail}>
      <Thumbnail source={screenshot} width={60} />
      <Column fill gap={2}>
        <Row spread gap={8} align="baseline">
          <Column fill>
            <HighlightedText
              terms={terms}
              variant="cardTitle"
              numberOfLines={2}
            >
              {screenshot.title}
            </HighlightedText>
          </Column>
          <Text variant="caption" color="secondaryText" style={styles.date}>
            {formatCaptureDay(screenshot.capturedAt, now)}
          </Text>
        </Row>
        <HighlightedText
          terms={terms}
          variant="detail"
          color="secondaryText"
          numberOfLines={terms || screenshot.status === 'failed' ? 2 : 1}
        >
          {getDescription({ screenshot, terms })}
        </HighlightedText>
        <Row wrap gap={6} style={styles.chips}>
          {hasResult(screenshot) && (
            <Chip {...CATEGORY_APPEARANCE[screenshot.category]} />
          )}
          {events.length > 0 && (
            <Chip icon={Calendar} label={formatCount(events.length, 'event')} />
          )}
          {tasks.length > 0 && (
            <Chip
              icon={CircleCheck}
              label={formatCount(tasks.length, 'task')}
            />
          )}
          <StatusChip status={screenshot.status} />
        </Row>
      </Column>
    </Touchable>
  );
});
