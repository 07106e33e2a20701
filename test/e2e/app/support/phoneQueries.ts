import type { PhoneDriver } from '../../support/PhoneDriver';

export async function getFreeUsed(phone: PhoneDriver) {
  return (await phone.getField('keychain'))?.freeUsed;
}

export async function getAssetIds(phone: PhoneDriver) {
  return (await phone.getField('photos')).map(({ assetId }) => assetId);
}

export async function getUploadTiers(phone: PhoneDriver) {
  return (await phone.getField('uploads')).map(({ tier }) => tier);
}
