import type { PhotoAsset } from '../../domain/photoAsset';
import type { Screenshot } from '../../domain/screenshot';

/** The selected assets by id, in the order of selection. */
export type Selection = ReadonlyMap<string, PhotoAsset>;

export function isSelectable(record: Screenshot | undefined): boolean {
  return record === undefined || record.status === 'failed';
}

export function updateSelection(
  selection: Selection,
  assets: readonly PhotoAsset[],
  isSelected: boolean,
): Selection {
  const updated = new Map(selection);
  for (const asset of assets) {
    if (isSelected) updated.set(asset.assetId, asset);
    else updated.delete(asset.assetId);
  }
  return updated;
}
