export type DevicePlatform =
  { os: 'ios' } | { os: 'android'; apiLevel: number };

/** The API level of each Android release whose behavior an adapter depends on. */
export const ANDROID_11 = 30;
export const ANDROID_13 = 33;
export const ANDROID_14 = 34;
