import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ExtractedEvent } from '../../domain/screenshot';
import { useDecide } from '../../hooks/useDecide';
import {
  approveEvent,
  confirmEvent,
  declineEvent,
  editEvent,
  reverseEventDecision,
} from '../../interactions/eventInteractions';
import { Button } from '../Button/Button';
import { Chip } from '../Chip/Chip';
import { IconButton } from '../IconButton/IconButton';
import { Row } from '../Layout/Layout';
import { useStyles } from './EventCard.styles';

function getReversalLabel({ state, isLinked }: ExtractedEvent): string {
  if (state === 'dismissed') return 'Restore';
  return isLinked ? 'Unlink' : 'Remove';
}

export function EventActions({
  event,
  alwaysConfirms,
}: {
  event: ExtractedEvent;
  alwaysConfirms?: boolean;
}) {
  const styles = useStyles();
  const decide = useDecide();
  const isPending = event.state === 'pending';
  return (
    <Row wrap spread gap={10}>
      {isPending && (
        <Button
          label="Add to calendar"
          icon={CalendarPlus}
          style={styles.mainAction}
          onPress={() =>
            decide(alwaysConfirms ? confirmEvent(event) : approveEvent(event))
          }
        />
      )}
      {event.state === 'added' && (
        <Chip label="Added" icon={Check} tone="positive" />
      )}
      {event.state === 'dismissed' && <Chip label="Dismissed" tone="gray" />}
      <Row gap={10} style={styles.otherActions}>
        <Button
          label={isPending ? 'Dismiss' : getReversalLabel(event)}
          variant="subtle"
          onPress={() =>
            decide(
              isPending ? declineEvent(event) : reverseEventDecision(event),
            )
          }
        />
        <IconButton
          icon={Pencil}
          label="Edit event"
          onPress={() => decide(editEvent(event))}
        />
      </Row>
    </Row>
  );
}
