import CreditCard from 'lucide-react-native/icons/credit-card';
import { toInstant } from '../../../src/domain/dates';
import {
  FREE_EXTRACTION_LIMIT,
  INITIAL_ENTITLEMENT,
  NO_SUBSCRIPTION,
  type Subscription,
} from '../../../src/domain/entitlement';
import { applyExpiry, createSubscription } from '../../fakes/fakeBilling';
import type { PhoneState } from '../../fakes/phoneState';
import { useDevice, usePhoneField } from '../../hooks/useDevice';
import { usePhoneTime } from '../../hooks/usePhoneTime';
import type { Options } from '../controls/ChoiceProps';
import { RadioGroup } from '../controls/RadioGroup';
import { Section } from '../controls/Section';
import { Select } from '../controls/Select';
import { Switch } from '../controls/Switch';

type Plan = 'free' | 'pro' | 'expired';

const PLANS: Options<Plan> = [
  ['free', 'Free'],
  ['pro', 'Pro'],
  ['expired', 'Expired'],
];

const STORE_ANSWERS: Options<PhoneState['storeAnswer']> = [
  ['purchased', 'Purchased'],
  ['cancelled', 'Cancelled'],
  ['pending', 'Pending'],
  ['failed', 'Failed'],
  ['unreachable', 'Unreachable'],
];

const FREE_USED_COUNTS: Options<number> = Array.from(
  { length: FREE_EXTRACTION_LIMIT + 1 },
  (_, count) => [count, String(count)],
);

function getPlan({ isPro, productId }: Subscription): Plan {
  if (isPro) return 'pro';
  return productId === null ? 'free' : 'expired';
}

function createPlanSubscription(plan: Plan, now: number): Subscription {
  if (plan === 'free') return NO_SUBSCRIPTION;
  const subscription = createSubscription(now);
  return plan === 'pro'
    ? subscription
    : { ...subscription, isPro: false, expiresAt: toInstant(now) };
}

export function StoreSection() {
  const { phone, changeOutsideApp, relaunch } = useDevice();
  const now = usePhoneTime();
  const subscription = applyExpiry(usePhoneField('subscription'), now);
  const keychain = usePhoneField('keychain') ?? INITIAL_ENTITLEMENT;

  return (
    <Section title="Store" icon={CreditCard}>
      <RadioGroup
        label="Plan"
        options={PLANS}
        value={getPlan(subscription)}
        onChange={plan =>
          changeOutsideApp({ subscription: createPlanSubscription(plan, now) })
        }
      />
      <Select
        label="Store’s answer"
        options={STORE_ANSWERS}
        value={usePhoneField('storeAnswer')}
        onChange={storeAnswer => phone.setState({ storeAnswer })}
      />
      <Select
        label="Free extractions used"
        options={FREE_USED_COUNTS}
        value={keychain.freeUsed}
        onChange={freeUsed => relaunch({ keychain: { ...keychain, freeUsed } })}
      />
      <Switch
        label="Purchases available"
        isOn={usePhoneField('isBillingAvailable')}
        onChange={isBillingAvailable => relaunch({ isBillingAvailable })}
      />
    </Section>
  );
}
