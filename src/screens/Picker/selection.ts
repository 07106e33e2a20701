import type { PhotoAsset } from '../../domain/photoAsset';
import type { Screenshot } from '../../domain/screenshot';

/** The ids of the selected assets. */
export type Selection = ReadonlySet<string>;

export function isSelectable(record: Screenshot | undefined): boolean {
  return record === undefined || record.status === 'failed';
}

export function updateSelection(
  selection: Selection,
  assets: readonly PhotoAsset[],
  isSelected: boolean,
): Selection {
  const updated = new Set(selection);
  for (const asset of assets) {
    if (isSelected) updated.add(asset.assetId);
    else updated.delete(asset.assetId);
  }
  return updated;
}
