import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { EventCard } from '../../../components/EventCard/EventCard';
import { Icon } from '../../../components/Icon/Icon';
import { Column, Row } from '../../../components/Layout/Layout';
import { Text } from '../../../components/Text/Text';
import { Touchable } from '../../../components/Touchable/Touchable';
import type { ExtractedEvent } from '../../../domain/screenshot';
import { useScreenshot } from '../../../hooks/useAppSelector';
import { useOpenDetail } from '../../../hooks/useOpenDetail';
import { styles } from '../ReviewScreen.styles';

export function PastEventRow({ event }: { event: ExtractedEvent }) {
  const screenshot = useScreenshot(event.screenshotId);
  const openDetail = useOpenDetail(event.screenshotId);
  return (
    <Column style={styles.pastEvent}>
      <Touchable onPress={openDetail}>
        <Row gap={4}>
          <Text variant="label" color="secondaryText" numberOfLines={1}>
            From {screenshot?.title}
          </Text>
          <Icon glyph={ChevronRight} size={17} color="secondaryText" />
        </Row>
      </Touchable>
      <EventCard event={event} />
    </Column>
  );
}
