export const IOS = { os: 'ios' } as const;
export const ANDROID = { os: 'android', apiLevel: 35 } as const;
export const PLATFORMS = [IOS, ANDROID];
