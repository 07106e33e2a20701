/** The build settings that the app discloses to its user. */
export interface LegalInfo {
  modelProviderName: string;
  privacyUrl: string;
  termsUrl: string;
}
