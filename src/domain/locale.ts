/** Returns the device locale as a BCP 47 tag, without extensions such as the calendar. */
export function getDeviceLocale(): string {
  return new Intl.DateTimeFormat()
    .resolvedOptions()
    .locale.replace(/(-u-|@).*/, '');
}

/** Returns the IANA name of the device time zone. */
export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
