import { View } from 'react-native';
import { CheckMark } from '../../../components/CheckMark/CheckMark';
import { Chip } from '../../../components/Chip/Chip';
import { Thumbnail } from '../../../components/Thumbnail/Thumbnail';
import { Touchable } from '../../../components/Touchable/Touchable';
import type { PhotoAsset } from '../../../domain/photoAsset';
import { hasResult, type Screenshot } from '../../../domain/screenshot';
import { joinParts } from '../../../format/formatCount';
import { formatDateValue } from '../../../format/formatDates';
import { useNow } from '../../../hooks/useAppSelector';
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
  const captureTime = formatDateValue(asset.capturedAt, useNow());
  const mark = getMark(record);
  const isMarked = mark !== null;
  const isChecked = isSelected && !isMarked;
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
        {isMarked ? (
          <Chip label={mark} tone="positive" />
        ) : (
          <CheckMark isChecked={isChecked} />
        )}
      </View>
    </Touchable>
  );
}
