import { test as base } from '../../support/fixtures';
import { LibraryDriver } from './LibraryDriver';
import { startStubRelay, type StubRelay } from './stubRelay';

interface Fixtures {
  ui: LibraryDriver;
  /** Receives the uploads of the `relay` model mode in place of the real relay. */
  stubRelay: StubRelay;
}

export const test = base.extend<Fixtures>({
  ui: ({ phone }, use) => use(new LibraryDriver(phone)),

  async stubRelay({ page }, use) {
    const relay = await startStubRelay();
    await page.route('**/extract', route =>
      route.continue({ url: relay.extractUrl }),
    );
    await use(relay);
    relay.close();
  },
});

export { expect } from '../../support/fixtures';
