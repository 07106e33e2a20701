import type { PhotoIdentifier } from '@react-native-camera-roll/camera-roll';

export type PhotoNode = PhotoIdentifier['node'];

/** The number of photos that one native query reads. */
export const BATCH_SIZE = 300;

/** The screenshots among `BATCH_SIZE` consecutive photos, of which there can be none. */
export interface ScreenshotBatch {
  /** Each `cursor` resumes after its `node`. */
  screenshots: { node: PhotoNode; cursor: string }[];
  nextCursor: string | undefined;
}

/** The platform-specific part of the photo library. Every method requires photo access. */
export interface PhotoSource {
  readonly confirmsDeletion: boolean;
  readBatch(
    cursor: string | undefined,
    fromTime: number,
  ): Promise<ScreenshotBatch>;
  hasAsset(uri: string): Promise<boolean>;
  deleteAssets(uris: string[]): Promise<void>;
  /** Tells whether a rejection of `deleteAssets` means that the user declined the prompt. */
  isDeclined(error: unknown): boolean;
}
