import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import type { ExtractedEvent } from '../../domain/screenshot';
import { useRunDecision } from '../../hooks/useRunDecision';
import type { Decision } from '../../interactions/decisions';
import {
  approveEvent,
  confirmEvent,
  createDismissDecision,
  editEvent,
  reverseEventDecision,
} from '../../interactions/eventInteractions';
import { useTextLayout } from '../../theme/useTextLayout';
import { Button } from '../Button/Button';
import { Chip } from '../Chip/Chip';
import { IconButton } from '../IconButton/IconButton';
import { Row } from '../Layout/Layout';
import { useStyles } from './EventCard.styles';

const DOUBLE_TAP_MS = 350;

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
  const { isCompact } = useTextLayout();
  const runDecision = useRunDecision();
  const [isLocked, setIsLocked] = useState(false);
  const scheduleUnlock = useDebouncedCallback(
    () => setIsLocked(false),
    DOUBLE_TAP_MS,
  );
  const isPending = event.state === 'pending';

  // A decision puts its reversal under the finger, which the rest of a double tap must not hit.
  const runLockedDecision = (decision: Decision) => {
    setIsLocked(true);
    scheduleUnlock();
    return runDecision(decision);
  };

  return (
    <Row wrap spread gap={10} style={isLocked && styles.locked}>
      {isPending && (
        <Button
          aria-label="Add to calendar"
          label={isCompact ? 'Add' : 'Add to calendar'}
          icon={CalendarPlus}
          style={styles.mainAction}
          onPress={() =>
            runLockedDecision(
              alwaysConfirms ? confirmEvent(event) : approveEvent(event),
            )
          }
        />
      )}
      {event.state === 'added' && (
        <Chip label="Added" icon={Check} tone="positive" />
      )}
      {event.state === 'dismissed' && <Chip label="Dismissed" tone="plain" />}
      <Row gap={10} style={styles.otherActions}>
        <Button
          label={isPending ? 'Dismiss' : getReversalLabel(event)}
          variant="subtle"
          onPress={() =>
            runLockedDecision(
              isPending
                ? createDismissDecision(event)
                : reverseEventDecision(event),
            )
          }
        />
        <IconButton
          icon={Pencil}
          label="Edit event"
          onPress={() => runLockedDecision(editEvent(event))}
        />
      </Row>
    </Row>
  );
}
