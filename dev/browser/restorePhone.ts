import { createPhone, type Phone } from '../fakes/phone';
import type { PhoneState } from '../fakes/phoneState';

/** Creates a phone from `savedFields`, and writes back only the fields that change. */
export function restorePhone(savedFields: Map<string, unknown>): Phone {
  const phone = createPhone({
    ...Object.fromEntries(savedFields),
    isForeground: true,
  });
  phone.subscribe((state, previousState) => {
    for (const field of Object.keys(state) as (keyof PhoneState)[]) {
      if (state[field] !== previousState[field])
        savedFields.set(field, state[field]);
    }
  });
  return phone;
}
