import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Button } from '../../../components/Button/Button';
import { EventCard } from '../../../components/EventCard/EventCard';
import { Column, Row } from '../../../components/Layout/Layout';
import type { ExtractedEvent } from '../../../domain/screenshot';
import { useScreenshot } from '../../../hooks/useAppSelector';
import { useOpenDetail } from '../../../hooks/useOpenDetail';
import { styles } from '../ReviewScreen.styles';

export function PastEventRow({ event }: { event: ExtractedEvent }) {
  const title = useScreenshot(event.screenshotId)?.title ?? '';
  return (
    <Column style={styles.pastEvent}>
      <Row>
        <Button
          label={`From ${title}`}
          variant="subtle"
          trailingIcon={ChevronRight}
          onPress={useOpenDetail(event.screenshotId)}
        />
      </Row>
      <EventCard event={event} />
    </Column>
  );
}
