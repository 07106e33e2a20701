import { CATEGORIES } from '@snapsprig/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip/Chip';
import { Icon } from '../../../components/Icon/Icon';
import { Column, Row } from '../../../components/Layout/Layout';
import { pickOption } from '../../../components/OptionSheet/pickOption';
import { StatusChip } from '../../../components/StatusChip/StatusChip';
import { Text } from '../../../components/Text/Text';
import { ThumbnailButton } from '../../../components/Thumbnail/ThumbnailButton';
import { Touchable } from '../../../components/Touchable/Touchable';
import { hasResult, type Screenshot } from '../../../domain/screenshot';
import { formatDateValue, toMidSentence } from '../../../format/formatDates';
import { useNow } from '../../../hooks/useAppSelector';
import { useRunThunk } from '../../../hooks/useRunThunk';
import { setCategory } from '../../../store/library/saveScreenshots';
import { CATEGORY_APPEARANCE } from '../../../theme/categoryAppearance';
import { useStyles } from '../DetailScreen.styles';

const CATEGORY_OPTIONS = CATEGORIES.map(value => ({
  value,
  ...CATEGORY_APPEARANCE[value],
}));

export function Overview({ screenshot }: { screenshot: Screenshot }) {
  const styles = useStyles();
  const now = useNow();
  const runThunk = useRunThunk();
  const appearance = CATEGORY_APPEARANCE[screenshot.category];

  const pickCategory = async () => {
    const category = await pickOption(
      'Category',
      CATEGORY_OPTIONS,
      screenshot.category,
    );
    if (category) await runThunk(setCategory(screenshot.id, category));
  };

  return (
    <Row wrap gap={16} align="flex-start">
      <ThumbnailButton screenshot={screenshot} width={112} aspectRatio={2 / 3}>
        <View style={styles.zoomBadge}>
          <Icon glyph={Maximize2} size={14} color="onInverse" />
        </View>
      </ThumbnailButton>
      <Column fill basis={150} gap={6} align="flex-start">
        {hasResult(screenshot) && (
          <Touchable
            aria-label={`Category: ${appearance.label}`}
            style={styles.category}
            onPress={pickCategory}
          >
            <Chip {...appearance} trailingIcon={ChevronDown} isLarge />
          </Touchable>
        )}
        <Text role="heading" variant="headline" selectable>
          {screenshot.title}
        </Text>
        {screenshot.summary !== '' && (
          <Text selectable>{screenshot.summary}</Text>
        )}
        <Text variant="detail" color="secondaryText">
          Taken {toMidSentence(formatDateValue(screenshot.capturedAt, now))}
        </Text>
        <StatusChip status={screenshot.status} />
      </Column>
    </Row>
  );
}
