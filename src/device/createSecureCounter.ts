import type { SecureCounterModule } from '../../modules/snapsprig-native';
import { entitlementSchema } from '../domain/entitlement';
import type { SecureCounter } from '../services/SecureCounter';

export function createSecureCounter(
  nativeModule: SecureCounterModule,
): SecureCounter {
  return {
    async read() {
      const json = await nativeModule.read();
      return typeof json === 'string'
        ? entitlementSchema.parse(JSON.parse(json))
        : null;
    },
    write: entitlement => nativeModule.write(JSON.stringify(entitlement)),
  };
}
