import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button/Button';
import { Row } from '../../../components/Layout/Layout';
import { Text } from '../../../components/Text/Text';
import type { PhotoAsset } from '../../../domain/photoAsset';
import { formatNumber } from '../../../format/formatCount';
import { useAvailableQuota } from '../../../hooks/useAvailableQuota';
import { useProcessAssets } from '../../../hooks/useProcessAssets';
import { returnToLibrary } from '../../../navigation/routes';

interface ProcessBarProps {
  assets: readonly PhotoAsset[];
  onDeselect: (assets: readonly PhotoAsset[]) => void;
}

export function ProcessBar({ assets, onDeselect }: ProcessBarProps) {
  const navigation = useNavigation();
  const processAssets = useProcessAssets();
  const { availableQuota, quotaText } = useAvailableQuota();

  const processSelection = async () => {
    if ((await processAssets(assets)) === 'queued')
      navigation.dispatch(returnToLibrary());
  };

  return (
    <>
      {assets.length > availableQuota && (
        <Row wrap spread gap={0}>
          <Text color="secondaryText">You have {quotaText}.</Text>
          {availableQuota > 0 && (
            <Button
              label={`Keep first ${availableQuota}`}
              variant="link"
              onPress={() => onDeselect(assets.slice(availableQuota))}
            />
          )}
        </Row>
      )}
      <Button
        label={
          assets.length === 0
            ? 'Select screenshots'
            : `Process ${formatNumber(assets.length)}`
        }
        isLarge
        disabled={assets.length === 0}
        onPress={processSelection}
      />
    </>
  );
}
