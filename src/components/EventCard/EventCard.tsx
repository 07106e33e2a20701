import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import { toTimestamp } from '../../domain/dates';
import type { ExtractedEvent } from '../../domain/screenshot';
import { joinParts } from '../../format/formatCount';
import {
  formatDeviceZone,
  formatStatedTime,
  formatTimingBesideDate,
} from '../../format/formatEvents';
import { useAppSelector, useNow } from '../../hooks/useAppSelector';
import { selectScreenshot } from '../../store/library/librarySelectors';
import { DateTile } from '../DateTile/DateTile';
import { Icon } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { SourceQuote } from '../SourceQuote/SourceQuote';
import { Text } from '../Text/Text';
import { EventActions } from './EventActions';
import { useStyles } from './EventCard.styles';
import { EventWarnings } from './EventWarnings';

function EventDetail({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <Row gap={4}>
      <Icon glyph={icon} size={13} color="secondaryText" />
      <Text variant="detail" color="secondaryText">
        {text}
      </Text>
    </Row>
  );
}

interface EventCardProps {
  event: ExtractedEvent;
  /** Opens the confirmation sheet even for an event whose date is certain. */
  alwaysConfirms?: boolean;
}

export const EventCard = memo(function EventCard({
  event,
  alwaysConfirms,
}: EventCardProps) {
  const styles = useStyles();
  const now = useNow();
  const isTravel = useAppSelector(
    state => selectScreenshot(state, event.screenshotId)?.category === 'travel',
  );
  const statedTime = formatStatedTime(event.start);
  const isTimed = !event.allDay;

  return (
    <Column
      role="group"
      aria-label={`Event: ${event.title}`}
      gap={10}
      style={styles.card}
    >
      <Row wrap align="flex-start">
        <DateTile timestamp={toTimestamp(event.start)} />
        <Column fill basis={150} gap={1}>
          <Text
            variant="rowTitle"
            color={event.state === 'dismissed' ? 'secondaryText' : 'text'}
          >
            {event.title}
          </Text>
          <Text variant="detail" color="secondaryText">
            {formatTimingBesideDate(event, now)}
            {isTimed && event.end === null && ' (estimated\u00a0end)'}
          </Text>
          {(statedTime !== null || (isTravel && isTimed)) && (
            <EventDetail
              icon={Globe}
              text={joinParts([
                formatDeviceZone(),
                statedTime && `starts ${statedTime}`,
              ])}
            />
          )}
          {event.location !== null && (
            <EventDetail icon={MapPin} text={event.location} />
          )}
        </Column>
      </Row>
      <SourceQuote text={event.sourceText} />
      {event.state === 'pending' && <EventWarnings event={event} />}
      <EventActions event={event} alwaysConfirms={alwaysConfirms} />
    </Column>
  );
});
