import type { PhoneDriver } from '../../support/PhoneDriver';
import type { LibraryDriver } from './LibraryDriver';

/** Goes from the first launch to Library, with full access to Photos. */
export async function completeOnboarding(
  phone: PhoneDriver,
  ui: LibraryDriver,
) {
  await ui.pressButton('Skip');
  await ui.pressButton('Allow Photos');
  await phone.answerPrompt('Allow Full Access');
}
