import { useNavigation } from '@react-navigation/native';
import { type PhotoAsset, toPhotoAsset } from '../domain/photoAsset';
import { enqueueAssets } from '../store/queue/enqueueAssets';
import { useRunThunk } from './useRunThunk';

/** Returns a function that queues assets, or opens the Paywall when they exceed the free quota. */
export function useProcessAssets() {
  const navigation = useNavigation();
  const runThunk = useRunThunk();
  return async (assets: readonly PhotoAsset[]) => {
    const outcome = await runThunk(enqueueAssets(assets));
    if (outcome === 'over-quota')
      navigation.navigate('Paywall', {
        pendingAssets: assets.map(toPhotoAsset),
      });
    return outcome;
  };
}
