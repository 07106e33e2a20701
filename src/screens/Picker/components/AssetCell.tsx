import CheckCheck from 'lucide-react-native/icons/check-check';
import { View } from 'react-native';
import { CheckMark } from '../../../components/CheckMark/CheckMark';
import { Chip } from '../../../components/Chip/Chip';
import { IconTile } from '../../../components/IconTile/IconTile';
import { Thumbnail } from '../../../components/Thumbnail/Thumbnail';
import { Touchable } from '../../../components/Touchable/Touchable';
import type { PhotoAsset } from '../../../domain/photoAsset';
import { hasResult, type Screenshot } from '../../../domain/screenshot';
import { joinParts } from '../../../format/formatCount';
import { formatDateValue } from '../../../format/formatDates';
import { useNow } from '../../../hooks/useAppSelector';
import { useTextLayout } from '../../../theme/useTextLayout';
import { useStyles } from '../PickerScreen.styles';
import { isSelectable } from '../selection';

interface AssetCellProps {
  asset: PhotoAsset;
  record: Screenshot | undefined;
  isSelected: boolean;
  onToggle: () => void;
}

function getMark(record: Screenshot | undefined): string | null {
  if (!record || isSelectable(record)) return null;
  return hasResult(record) ? 'Processed' : 'Queued';
}

export function AssetCell({
  asset,
  record,
  isSelected,
  onToggle,
}: AssetCellProps) {
  const styles = useStyles();
  const { isLargeText } = useTextLayout();
  const captureTime = formatDateValue(asset.capturedAt, useNow());
  const mark = getMark(record);
  const isMarked = mark !== null;
  const isChecked = isSelected && !isMarked;
  const renderMark = (label: string) =>
    isLargeText ? (
      <IconTile icon={CheckCheck} />
    ) : (
      <Chip label={label} tone="positive" />
    );

  return (
    <Touchable
      testID={`asset-${asset.assetId}`}
      role="checkbox"
      aria-label={joinParts(['Screenshot', captureTime, mark], ', ')}
      aria-checked={isChecked}
      disabled={isMarked}
      onPress={onToggle}
    >
      <View style={isMarked && styles.dimmed}>
        <Thumbnail source={asset} width="100%" aspectRatio={3 / 5} />
      </View>
      <View
        style={[
          styles.overlay,
          isChecked && styles.selectedOverlay,
          isMarked && styles.markedOverlay,
        ]}
      >
        {isMarked ? renderMark(mark) : <CheckMark isChecked={isChecked} />}
      </View>
    </Touchable>
  );
}
