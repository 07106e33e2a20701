import { z } from 'zod';

/** Info.plist and network_security_config.xml permit cleartext for the same two hosts. */
const RELAY_URL_PATTERN =
  /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/;

const textSchema = z.string().trim().min(1);
const httpsUrlSchema = z.url({
  protocol: /^https$/,
  error: 'Expected an https URL',
});

const environmentSchema = z
  .object({
    EXPO_PUBLIC_RELAY_URL: z
      .url()
      .regex(
        RELAY_URL_PATTERN,
        'Expected an https URL, or an http URL on localhost or 127.0.0.1',
      ),
    EXPO_PUBLIC_MODEL_PROVIDER_NAME: textSchema,
    EXPO_PUBLIC_MONTHLY_PRODUCT_ID: textSchema,
    EXPO_PUBLIC_YEARLY_PRODUCT_ID: textSchema,
    EXPO_PUBLIC_PRIVACY_URL: httpsUrlSchema,
    EXPO_PUBLIC_TERMS_URL: httpsUrlSchema,
  })
  .transform(environment => ({
    relayUrl: environment.EXPO_PUBLIC_RELAY_URL,
    productIds: {
      month: environment.EXPO_PUBLIC_MONTHLY_PRODUCT_ID,
      year: environment.EXPO_PUBLIC_YEARLY_PRODUCT_ID,
    },
    legalInfo: {
      modelProviderName: environment.EXPO_PUBLIC_MODEL_PROVIDER_NAME,
      privacyUrl: environment.EXPO_PUBLIC_PRIVACY_URL,
      termsUrl: environment.EXPO_PUBLIC_TERMS_URL,
    },
  }));

export type BuildSettings = z.output<typeof environmentSchema>;

/** Throws an error that names each missing or invalid variable. */
export function readBuildSettings(): BuildSettings {
  // The bundler inlines a variable only where it is spelled out as `process.env.NAME`.
  const environment: Record<keyof z.input<typeof environmentSchema>, unknown> =
    {
      EXPO_PUBLIC_RELAY_URL: process.env.EXPO_PUBLIC_RELAY_URL,
      EXPO_PUBLIC_MODEL_PROVIDER_NAME:
        process.env.EXPO_PUBLIC_MODEL_PROVIDER_NAME,
      EXPO_PUBLIC_MONTHLY_PRODUCT_ID:
        process.env.EXPO_PUBLIC_MONTHLY_PRODUCT_ID,
      EXPO_PUBLIC_YEARLY_PRODUCT_ID: process.env.EXPO_PUBLIC_YEARLY_PRODUCT_ID,
      EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
      EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
    };
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(
      `Invalid build settings (see .env.example):\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
