import { test as base, expect, type Locator } from '@playwright/test';
import { collectPageErrors } from './collectPageErrors';
import { PhoneDriver } from './PhoneDriver';

interface Fixtures {
  /** A new phone at 09:41 on 7 January 2027. Start with `phone.launch(seed)`. */
  phone: PhoneDriver;
  app: Locator;
  /** The test fails unless this ends empty, so remove the errors that it causes on purpose. */
  pageErrors: string[];
}

export const test = base.extend<Fixtures>({
  async phone({ page }, use) {
    const phone = new PhoneDriver(page);
    await phone.setTime();
    await use(phone);
  },

  app: ({ phone }, use) => use(phone.app),

  pageErrors: [
    async ({ context }, use) => {
      const errors = await collectPageErrors(context);
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
