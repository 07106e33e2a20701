import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { hasEnded } from '../../domain/eventTiming';
import type { ExtractedEvent } from '../../domain/screenshot';
import { formatAmbiguities, formatConflict } from '../../format/formatEvents';
import { useAppSelector, useNow } from '../../hooks/useAppSelector';
import { useConflict } from '../../hooks/useConflict';
import { selectIsAlreadyAdded } from '../../store/items/itemSelectors';
import { Chip, type ChipProps } from '../Chip/Chip';
import { Row } from '../Layout/Layout';

/** Lists what the user should know before adding a pending event. */
export function EventWarnings({ event }: { event: ExtractedEvent }) {
  const now = useNow();
  const conflict = useConflict(event);
  const isAlreadyAdded = useAppSelector(state =>
    selectIsAlreadyAdded(state, event),
  );

  const warnings: ChipProps[] = [];
  if (hasEnded(event, now))
    warnings.push({ label: 'Already over', icon: Hourglass, tone: 'plain' });
  if (event.dateAmbiguities.length > 0)
    warnings.push({ label: formatAmbiguities(event.dateAmbiguities) });
  if (isAlreadyAdded)
    warnings.push({ label: 'Already added', icon: CalendarCheck });
  else if (conflict) warnings.push({ label: formatConflict(conflict, now) });

  if (warnings.length === 0) return null;
  return (
    <Row wrap gap={6}>
      {warnings.map(warning => (
        <Chip
          key={warning.label}
          tone="warning"
          icon={TriangleAlert}
          {...warning}
        />
      ))}
    </Row>
  );
}
