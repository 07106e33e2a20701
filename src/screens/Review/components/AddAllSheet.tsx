import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { CheckMark } from '../../../components/CheckMark/CheckMark';
import { Chip } from '../../../components/Chip/Chip';
import { Column, Divider } from '../../../components/Layout/Layout';
import type { CloseOverlay } from '../../../components/Overlay/overlayStack';
import { Sheet } from '../../../components/Sheet/Sheet';
import { SourceQuote } from '../../../components/SourceQuote/SourceQuote';
import { Text } from '../../../components/Text/Text';
import { Touchable } from '../../../components/Touchable/Touchable';
import { getDuplicateKey } from '../../../domain/conflicts';
import { formatCount } from '../../../format/formatCount';
import {
  formatAmbiguities,
  formatConflict,
  formatTiming,
} from '../../../format/formatEvents';
import { useNow } from '../../../hooks/useAppSelector';
import { useDecisionSheet } from '../../../hooks/useDecisionSheet';
import type { Decision, Outcome } from '../../../interactions/decisions';
import { FAILURE_MESSAGES } from '../../../interactions/showFailure';
import { addEvents, type EventCandidate } from '../../../store/items/addEvents';
import { styles } from '../ReviewScreen.styles';

function formatWarnings(
  { event, conflict, possibleDuplicate }: EventCandidate,
  now: number,
): string[] {
  const warnings = [
    formatAmbiguities(event.dateAmbiguities),
    conflict ? formatConflict(conflict, now) : '',
  ];
  if (possibleDuplicate) {
    const isSameEvent =
      getDuplicateKey(possibleDuplicate) === getDuplicateKey(event);
    warnings.push(
      isSameEvent
        ? 'Duplicate of an event above'
        : `Same time as ${possibleDuplicate.title}`,
    );
  }
  return warnings.filter(Boolean);
}

function CandidateRow({
  candidate,
  isChecked,
  onToggle,
}: {
  candidate: EventCandidate;
  isChecked: boolean;
  onToggle: () => void;
}) {
  const now = useNow();
  const { event } = candidate;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      style={styles.listRow}
      onPress={onToggle}
    >
      <CheckMark isChecked={isChecked} />
      <Column fill gap={3} align="flex-start">
        <Text variant="rowTitle">{event.title}</Text>
        <Text variant="detail" color="secondaryText">
          {formatTiming(event, now)}
        </Text>
        {event.dateAmbiguities.length > 0 && (
          <SourceQuote text={event.sourceText} />
        )}
        {formatWarnings(candidate, now).map(warning => (
          <Chip
            key={warning}
            tone="warning"
            icon={TriangleAlert}
            label={warning}
          />
        ))}
      </Column>
    </Touchable>
  );
}

const addCandidates =
  (candidates: readonly EventCandidate[]): Decision =>
  async dispatch => {
    const { addedCount, undo, failure } = await dispatch(
      addEvents(candidates.map(({ event }) => event)),
    );
    return failure
      ? {
          kind: 'error',
          message: `Added ${addedCount} of ${candidates.length} events. ${FAILURE_MESSAGES[failure]}`,
          undo,
        }
      : {
          message: `Added ${formatCount(addedCount, 'event')} to your calendar`,
          undo,
        };
  };

export function AddAllSheet({
  candidates,
  close,
}: {
  candidates: EventCandidate[];
  close: CloseOverlay<Outcome>;
}) {
  const { isBusy, submitDecision, dismissSheet } = useDecisionSheet(close);
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const isChecked = ({ event, isCertain }: EventCandidate) =>
    choices[event.id] ?? isCertain;
  const checkedCandidates = candidates.filter(isChecked);

  return (
    <Sheet
      title="Add all events"
      hasList
      onDismiss={dismissSheet}
      footer={
        <Button
          label={`Add ${formatCount(checkedCandidates.length, 'event')}`}
          isLarge
          isBusy={isBusy}
          disabled={checkedCandidates.length === 0}
          onPress={() => submitDecision(addCandidates(checkedCandidates))}
        />
      }
    >
      {/* Unlike FlashList, FlatList takes the height of its rows, as a sheet must. */}
      <FlatList
        data={candidates}
        keyExtractor={({ event }) => event.id}
        windowSize={5}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.checklist}
        renderItem={({ item }) => (
          <CandidateRow
            candidate={item}
            isChecked={isChecked(item)}
            onToggle={() =>
              setChoices({ ...choices, [item.event.id]: !isChecked(item) })
            }
          />
        )}
      />
    </Sheet>
  );
}
