/**
 * Makes `en-US` the device locale, and makes `toEqual` treat all spaces alike, since the space
 * before AM and PM depends on the ICU version.
 */
export function setEnglishLocale() {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale = 'en-US', options = {}) => new DateTimeFormat(locale, options),
    );

  const normalizeSpaces = (text: string) => text.replace(/\s/g, ' ');
  expect.addEqualityTesters([
    (first, second) =>
      typeof first === 'string' && typeof second === 'string'
        ? normalizeSpaces(first) === normalizeSpaces(second)
        : undefined,
  ]);
}
