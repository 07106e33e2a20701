import { createRecord } from '../../support/records';
import { expect, test } from './support/fixtures';
import { createCannedSeed } from './support/seeds';

const RECORDS = [
  createRecord(0, {
    title: 'Harbor Café',
    summary: 'Lunch for $12.50 (tip included)',
    keyPoints: ['Paid with Noor’s card'],
    keywords: ['espresso'],
  }),
  createRecord(1, {
    title: 'Weekend trip',
    summary: 'Booking 12750 is confirmed',
    events: [
      {
        title: 'Fado concert',
        start: '2027-06-04T20:00:00',
        allDay: false,
        location: 'Alfama',
      },
    ],
    tasks: [{ text: 'Renew passport' }],
  }),
];

test.beforeEach(async ({ phone, ui }) => {
  await phone.launch(createCannedSeed({ screenshots: RECORDS }));
  await ui.openSearch();
});

/** For each test, its queries with the title of the one result and the highlighted text. */
const SEARCHES = {
  'finds and highlights a match in every field': [
    ['ARBO', 'Harbor Café', ['arbo']],
    ['lunch', 'Harbor Café', ['Lunch']],
    ['paid', 'Harbor Café', ['Paid']],
    ['espresso', 'Harbor Café', ['espresso']],
    ['passport', 'Weekend trip', ['passport']],
    ['fado', 'Weekend trip', ['Fado']],
    ['alfama', 'Weekend trip', ['Alfama']],
  ],
  'ignores accents, curly quotes and word order, and matches punctuation literally':
    [
      ['cafe', 'Harbor Café', ['Café']],
      ['álfama', 'Weekend trip', ['Alfama']],
      ["noor's", 'Harbor Café', ['Noor’s']],
      ['lunch harbor', 'Harbor Café', ['Harbor', 'Lunch']],
      ['(', 'Harbor Café', ['(']],
      ['$12.50', 'Harbor Café', ['$12.50']],
      ['12.50', 'Harbor Café', ['12.50']],
    ],
} as const;

for (const [name, searches] of Object.entries(SEARCHES)) {
  test(name, async ({ ui }) => {
    for (const [query, title, highlights] of searches) {
      await ui.enterQuery(query);
      await expect(ui.rows.getByTestId('search-match')).toHaveText(highlights);
      await expect(ui.rows).toHaveText([new RegExp(`^${title}`)]);
    }
  });
}

test('matches nothing for a wildcard or an unknown word, and follows an edit', async ({
  app,
  ui,
}) => {
  await ui.enterQuery('.*');
  await expect(ui.getHeading('Nothing matches')).toBeVisible();

  await ui.enterQuery('trip passport');
  await ui.getRow('Weekend trip').click();
  await ui.pressButton(/^Edit task/);
  await app.getByRole('textbox', { name: 'Task' }).fill('Apply for a visa');
  await ui.pressButton('Save');
  await ui.pressButton('Back');
  await expect(ui.getHeading('Nothing matches')).toBeVisible();

  await ui.enterQuery('visa');
  await expect(ui.rows).toHaveText([/^Weekend trip.*Apply for a visa/]);
});
