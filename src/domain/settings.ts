import { z } from 'zod';
import { photoAssetSchema } from './photoAsset';

export const settingsSchema = z.object({
  onboarded: z.boolean(),
  cleanupAfterProcess: z.boolean(),
  calendarId: z.string().nullable(),
  reminderListId: z.string().nullable(),
  autoSync: z.boolean(),
  /** No scan reaches back before this instant. */
  autoSyncEnabledAt: z.iso.datetime().nullable(),
  lastSyncAt: z.iso.datetime().nullable(),
  /** Assets that auto-sync must not queue, because the user deleted, cancelled or dismissed them. */
  ignoredAssetIds: z.array(z.string()),
  /** Assets that auto-sync found when no free extraction was left. */
  skippedAssets: z.array(photoAssetSchema),
  hasShownQuotaNotice: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  onboarded: false,
  cleanupAfterProcess: false,
  calendarId: null,
  reminderListId: null,
  autoSync: false,
  autoSyncEnabledAt: null,
  lastSyncAt: null,
  ignoredAssetIds: [],
  skippedAssets: [],
  hasShownQuotaNotice: false,
};
