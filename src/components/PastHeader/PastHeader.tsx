import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { countItems, type Items } from '../../domain/review';
import { formatNumber, formatCount } from '../../format/formatCount';
import { useRunDecision } from '../../hooks/useRunDecision';
import { createDecision } from '../../interactions/decisions';
import { dismissPastItems } from '../../store/review/reviewThunks';
import { Button } from '../Button/Button';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

interface PastHeaderProps {
  items: Items;
  isExpanded: boolean;
  onToggle: (isExpanded: boolean) => void;
}

/** Heads the collapsed section of ended events and stale tasks. */
export function PastHeader({ items, isExpanded, onToggle }: PastHeaderProps) {
  const runDecision = useRunDecision();
  const itemCount = countItems(items);
  return (
    <Row gutters wrap spread gap={4}>
      <Touchable
        aria-label={`Past ${itemCount}`}
        aria-expanded={isExpanded}
        onPress={() => onToggle(!isExpanded)}
      >
        <Row gap={6}>
          <Icon glyph={isExpanded ? ChevronDown : ChevronRight} />
          <Text variant="section">Past</Text>
          <Text variant="section" color="secondaryText">
            {formatNumber(itemCount)}
          </Text>
        </Row>
      </Touchable>
      <Button
        label="Dismiss all"
        variant="link"
        onPress={() =>
          runDecision(
            createDecision(
              `Dismissed ${formatCount(itemCount, 'past item')}`,
              dismissPastItems(items),
            ),
          )
        }
      />
    </Row>
  );
}
