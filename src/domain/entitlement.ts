import { z } from 'zod';

export const FREE_EXTRACTION_LIMIT = 10;

/** An expired subscription has `isPro` false and keeps its `productId` and `expiresAt`. */
const subscriptionSchema = z.object({
  isPro: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: z.iso.datetime().nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const entitlementSchema = subscriptionSchema.extend({
  freeUsed: z.int().min(0).max(FREE_EXTRACTION_LIMIT),
  lastVerifiedAt: z.iso.datetime().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_SUBSCRIPTION: Subscription = {
  isPro: false,
  productId: null,
  expiresAt: null,
};

export const INITIAL_ENTITLEMENT: Entitlement = {
  ...NO_SUBSCRIPTION,
  freeUsed: 0,
  lastVerifiedAt: null,
};
