import type { PhotoAsset } from '../domain/photoAsset';

export interface ScreenshotQuery {
  pageSize: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** Exclusive lower bound of the capture time, in milliseconds since the epoch. */
  capturedAfter?: number;
}

export interface ScreenshotPage {
  /** Newest first. A page can repeat an asset of an earlier page if the library changed. */
  assets: PhotoAsset[];
  nextCursor: string | null;
}

export interface PhotoLibrary {
  /** False where `deleteAssets` shows no OS prompt, so that the app must confirm first. */
  readonly confirmsDeletion: boolean;
  /** Rejects without full or limited access. */
  getScreenshots(query: ScreenshotQuery): Promise<ScreenshotPage>;
  /** Returns a URI that an image view and `ImagePreparer.loadImage` accept. */
  resolveUri(assetId: string): string;
  /** False means deleted only under full access: limited access hides assets too. */
  hasAsset(assetId: string): Promise<boolean>;
  /** Deletes existing assets behind one OS prompt. Requires the foreground. */
  deleteAssets(assetIds: readonly string[]): Promise<'deleted' | 'declined'>;
}
