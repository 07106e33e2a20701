import type { ExtractedEvent } from '../../domain/screenshot';
import { useScreenshot } from '../../hooks/useAppSelector';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { ThumbnailButton } from '../Thumbnail/ThumbnailButton';
import { SourceQuote } from './SourceQuote';

/** Keeps an item's screenshot one tap away while the user edits the item. */
export function SourceLink({
  item,
}: {
  item: Pick<ExtractedEvent, 'screenshotId' | 'sourceText'>;
}) {
  const screenshot = useScreenshot(item.screenshotId);
  if (!screenshot) return null;
  return (
    <Row>
      <ThumbnailButton screenshot={screenshot} width={44} aspectRatio={1} />
      {item.sourceText === null ? (
        <Text variant="detail" color="secondaryText" numberOfLines={2}>
          {screenshot.title}
        </Text>
      ) : (
        <SourceQuote text={item.sourceText} />
      )}
    </Row>
  );
}
