import {
  type PhotoAsset,
  removeDuplicateAssets,
} from '../../domain/photoAsset';
import type { ScreenshotPage } from '../../services/PhotoLibrary';

export const COLUMN_COUNT = 3;

export interface GridEntry {
  kind: 'month' | 'row';
  key: string;
  /** The timestamp at which the month begins. */
  month: number;
  assets: PhotoAsset[];
}

export function listAssets(pages: readonly ScreenshotPage[]): PhotoAsset[] {
  return removeDuplicateAssets(pages.flatMap(({ assets }) => assets));
}

export function groupByMonth(
  pages: readonly ScreenshotPage[],
): Map<number, PhotoAsset[]> {
  const months = new Map<number, PhotoAsset[]>();
  for (const asset of listAssets(pages)) {
    const date = new Date(asset.capturedAt);
    const month = new Date(date.getFullYear(), date.getMonth()).getTime();
    const assets = months.get(month) ?? [];
    assets.push(asset);
    months.set(month, assets);
  }
  return months;
}

/** Returns a heading for each month, followed by its assets in rows. */
export function buildGridEntries(
  pages: readonly ScreenshotPage[],
): GridEntry[] {
  const entries: GridEntry[] = [];
  for (const [month, assets] of groupByMonth(pages)) {
    entries.push({ kind: 'month', key: String(month), month, assets });
    for (let index = 0; index < assets.length; index += COLUMN_COUNT) {
      entries.push({
        kind: 'row',
        key: `${month}/${index}`,
        month,
        assets: assets.slice(index, index + COLUMN_COUNT),
      });
    }
  }
  return entries;
}
