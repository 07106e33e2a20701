import { memo } from 'react';
import { Column } from '../../../components/Layout/Layout';
import { SectionHeader } from '../../../components/SectionHeader/SectionHeader';
import { Text } from '../../../components/Text/Text';
import { Thumbnail } from '../../../components/Thumbnail/Thumbnail';
import { Touchable } from '../../../components/Touchable/Touchable';
import type { Screenshot } from '../../../domain/screenshot';
import { formatCount } from '../../../format/formatCount';
import { useOpenDetail } from '../../../hooks/useOpenDetail';
import { useRunDecision } from '../../../hooks/useRunDecision';
import { createDecision } from '../../../interactions/decisions';
import { markReviewed } from '../../../store/review/reviewThunks';
import { styles } from '../ReviewScreen.styles';

export function SummariesHeader({
  screenshots,
}: {
  screenshots: readonly Screenshot[];
}) {
  const runDecision = useRunDecision();
  const markAllReviewed = () =>
    runDecision(
      createDecision(
        `Reviewed ${formatCount(screenshots.length, 'screenshot')}`,
        markReviewed(screenshots),
      ),
    );
  return (
    <Column gutters>
      <SectionHeader
        title="Summaries"
        action={{ label: 'Mark all reviewed', onPress: markAllReviewed }}
      />
    </Column>
  );
}

export const SummaryRow = memo(function SummaryRow({
  screenshot,
}: {
  screenshot: Screenshot;
}) {
  return (
    <Touchable
      testID="summary-row"
      style={styles.listRow}
      onPress={useOpenDetail(screenshot.id)}
    >
      <Thumbnail source={screenshot} width={44} />
      <Column fill gap={1}>
        <Text variant="rowTitle" numberOfLines={2}>
          {screenshot.title}
        </Text>
        <Text variant="detail" color="secondaryText">
          {screenshot.summary}
        </Text>
      </Column>
    </Touchable>
  );
});
