import AxeBuilder from '@axe-core/playwright';
import {
  createEvent,
  createPhoto,
  createRecord,
  createUnreadRecord,
} from '../support/records';
import { expect, test } from './app/support/fixtures';

const RECORDS = [
  createRecord(0, {
    title: 'Flight to Lisbon',
    category: 'travel',
    keyPoints: ['Gate B12'],
    events: [
      createEvent('TP 205', '2027-06-03T09:40:00', {
        dateAmbiguities: ['date_order'],
      }),
      createEvent('Ended', '2026-06-03'),
    ],
    tasks: [{ text: 'Check in online', due: '2027-01-06' }],
  }),
  createRecord(1),
  createUnreadRecord(2, {
    status: 'failed',
    error: "Couldn't read this screenshot",
  }),
];

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(() => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    test(`axe-core finds no serious violation on any screen in the ${colorScheme} theme`, async ({
      page,
      phone,
      ui,
    }) => {
      const expectAccessible = async (heading: string | RegExp) => {
        await expect(ui.getHeading(heading).last()).toBeVisible();
        const { violations } = await new AxeBuilder({ page })
          // The simulated OS draws its clock over the app's dimmed backdrop.
          .exclude('.status-bar')
          .setLegacyMode()
          .options({ resultTypes: ['violations'] })
          .analyze();
        const seriousViolations = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) =>
            nodes.map(({ html }) => `${id}: ${html}`),
          );
        expect.soft(seriousViolations, String(heading)).toEqual([]);
      };
      const expectAccessibleAfter = async (
        button: string | RegExp,
        heading: string | RegExp,
      ) => {
        await ui.getButton(button).last().click();
        await expectAccessible(heading);
      };

      await ui.launchLibrary(RECORDS, {
        settings: { onboarded: false },
        photos: [0, 1, 2, 3].map(createPhoto),
      });
      await expectAccessible(/^Turn screenshots/);
      await ui.pressButton('Skip');
      await expectAccessibleAfter('Allow Photos', 'Library');
      await expectAccessibleAfter('Search your screenshots', /^Find it/);
      await ui.pressButton('Back');
      await expectAccessibleAfter('Add screenshots', 'January');
      await expectAccessibleAfter(/^Free extractions/, 'Snapsprig Pro');

      await phone.launch();
      await expectAccessibleAfter('Review', 'Review');
      await expectAccessibleAfter(/^Add all/, 'Add all events');
      await ui.pressButton('Close');
      await expectAccessibleAfter(/^Flight to Lisbon/, 'Key points');
      await expectAccessibleAfter('Add to calendar', 'Add to calendar');
      await expectAccessibleAfter(/^Starts/, 'Starts');

      await phone.launch();
      await ui.openTab('Tasks');
      await expectAccessible('Overdue');
      await expectAccessibleAfter('Create reminder', 'Create reminder');
      await ui.pressButton('Close');
      await ui.openTab('Settings');
      await expectAccessible('Settings');
      await expectAccessibleAfter('Delete all data', 'Delete all data?');
      await ui.answerDialog('Cancel');
      await expectAccessibleAfter('Privacy', 'Privacy');
    });
  });
}
