import {
  createExtraction,
  createPhoto,
  createRecord,
  createEvent,
  createUnreadRecord,
} from '../../support/records';
import { expect, test } from './support/fixtures';
import {
  BILL,
  CONCERT,
  createItemRecord,
  createItemRecords,
  DENTIST,
  DENTIST_ENTRY,
  UNDATED_TASK,
} from './support/records';

test('a card leaves with its last decision, even if the original was removed, and Undo returns it', async ({
  ui,
}) => {
  await ui.launchReview([
    createRecord(
      0,
      {
        title: 'Brightwell Dental',
        category: 'chat',
        summary: 'A cleaning is booked.',
        keyPoints: ['Bring the insurance card'],
        events: [DENTIST],
        tasks: [BILL],
      },
      { status: 'removed', removedFromPhotos: true },
    ),
    createRecord(1, { title: 'Ramen recipe' }),
    createRecord(2, {}, { reviewedAt: '2027-01-06T20:00:00.000Z' }),
  ]);
  const card = ui.getCard('Brightwell Dental');
  const progressRing = ui.getByRole('progressbar', 'Reviewed today');
  for (const text of [
    'Chat',
    'A cleaning is booked.',
    'Bring the insurance card',
    'Tuesday, 2:15 PM – 3:00 PM',
    '240 Maple Avenue',
    'January 19th at 2:15 PM',
  ])
    await expect(card).toContainText(text);
  await expect(progressRing).toHaveText('0/2');

  await ui.getTaskCheckbox(BILL.text).click();
  await expect(ui.getTaskCheckbox(BILL.text)).toBeChecked();
  await ui.expectReviewCount(2);

  await ui.pressButton('Dismiss', card);
  await expect(card).toBeHidden();
  await expect(progressRing).toHaveText('1/2');
  await ui.expectReviewCount(1);

  await ui.pressUndo('Dismissed Dentist');
  await expect(ui.getByRole('button', 'Add to calendar', card)).toBeVisible();
  await ui.expectReviewCount(2);
  await ui.expectCalendar([]);
});

test('Done asks about a pending event, and leaves open tasks in Tasks', async ({
  ui,
}) => {
  await ui.launchReview([
    createRecord(0, {
      title: 'Brightwell Dental',
      events: [DENTIST],
      tasks: [BILL],
    }),
  ]);
  const answerDone = async (answer: string) => {
    await ui.pressButton('Done', ui.getCard('Brightwell Dental'));
    await expect(ui.sheet).toContainText('Dentist');
    await ui.pressButton(answer, ui.sheet);
  };

  await answerDone('Cancel');
  await ui.expectReviewCount(1);

  await answerDone('Add');
  await ui.expectReviewCount(0);
  await ui.expectCalendar([DENTIST_ENTRY]);
  await ui.pressUndo('Reviewed');
  await ui.expectCalendar([]);

  await answerDone('Dismiss');
  await expect(ui.caughtUpHeading).toBeVisible();
  await ui.expectCalendar([]);
  await ui.openTab('Tasks');
  await expect(ui.getTaskCheckbox(BILL.text)).not.toBeChecked();
});

test('Mark all reviewed clears only the summaries, and is reversed by Undo or from Detail', async ({
  ui,
}) => {
  await ui.launchReview([
    createItemRecord(BILL, 0),
    createRecord(1, { title: 'Ramen recipe' }),
    createRecord(2, { title: 'Weather' }),
  ]);
  await ui.pressButton('Mark all reviewed');
  await ui.expectReviewCount(1);
  await expect(ui.getCard(BILL.text)).toBeVisible();
  await ui.pressUndo('Reviewed 2 screenshots');
  await ui.expectReviewCount(3);

  await ui.pressButton('Mark all reviewed');
  await ui.pressButton('Done', ui.getCard(BILL.text));
  await ui.expectReviewCount(0);
  await ui.openTab('Library');
  for (const title of ['Ramen recipe', BILL.text]) {
    await ui.openDetail(title);
    await ui.pressButton('More actions');
    await ui.pressButton(/back to Review/i);
    await ui.pressButton('Back');
  }
  await ui.expectReviewCount(2);
});

test('cards due within 7 days come first, and a new result moves no visible card', async ({
  ui,
  phone,
}) => {
  const records = [
    { text: 'Due in 8 days', due: '2027-01-15' },
    { text: 'Undated' },
    createEvent('In 6 days', '2027-01-13T18:00:00'),
  ].map((item, index) => createItemRecord(item, index + 1));
  const queued = createUnreadRecord(0);
  await ui.launchReview([queued, ...records], {
    isOnline: false,
    cannedReplies: {
      [queued.assetId]: createExtraction({
        title: 'New result',
        tasks: [{ text: 'Reply', due: '2027-01-08' }],
      }),
    },
  });
  const titles = ['In 6 days', 'Due in 8 days', 'Undated'];
  const getCardBoxes = () =>
    Promise.all(titles.map(title => ui.getCard(title).boundingBox()));
  await ui.expectOrder(ui.cards, titles);
  await ui.getCard('Undated').hover();
  const boxesBefore = await getCardBoxes();

  await phone.setState({ isOnline: true });
  await ui.expectOrder(ui.cards, [...titles, 'New result']);
  expect(await getCardBoxes()).toEqual(boxesBefore);

  await ui.openTab('Tasks');
  await ui.openTab('Review');
  await ui.expectOrder(ui.cards, ['New result', ...titles]);
});

test('"All caught up" waits for failed and queued screenshots', async ({
  ui,
  app,
  phone,
}) => {
  const failed = {
    ...createUnreadRecord(0),
    status: 'failed' as const,
    attempts: 3,
    error: "Couldn't read this screenshot",
  };
  await ui.launchReview([failed], {
    isOnline: false,
    cannedReplies: { [failed.assetId]: createExtraction() },
  });
  await expect(app.getByText("1 screenshot couldn't be read")).toBeVisible();
  await expect(ui.caughtUpHeading).toBeHidden();

  await ui.pressButton('Retry');
  await expect
    .poll(() => app.ariaSnapshot())
    .toMatch(/Waiting for connection\s+1 screenshot/);
  await expect(ui.caughtUpHeading).toBeHidden();

  await phone.setState({ isOnline: true });
  await ui.pressButton('Mark all reviewed');
  await expect(ui.caughtUpHeading).toBeVisible();
});

test('"All caught up" waits for screenshots that auto-sync skipped', async ({
  ui,
  app,
}) => {
  const photos = [createPhoto(0), createPhoto(1)];
  await ui.launchReview([], { photos, settings: { skippedAssets: photos } });
  await expect(ui.getByRole('button', 'Process 2')).toBeVisible();
  expect(await app.ariaSnapshot()).toContain('skipped 2 screenshots');
  await expect(ui.caughtUpHeading).toBeHidden();

  await ui.pressButton('Ignore');
  await expect(ui.caughtUpHeading).toBeVisible();
});

test('ended events and stale tasks are collapsed under Past, uncounted and still actionable', async ({
  ui,
  app,
}) => {
  await ui.launchLibrary([
    createRecord(0, {
      title: 'Agenda',
      events: [
        createEvent('Ended', '2027-01-07T08:00:00'),
        createEvent('In progress', '2027-01-07T09:30:00'),
      ],
      tasks: [
        { text: '32 days overdue', due: '2026-12-06' },
        { text: '29 days overdue', due: '2026-12-09' },
      ],
    }),
    createRecord(
      1,
      { tasks: [UNDATED_TASK] },
      { capturedAt: '2026-12-06T15:00:00.000Z' },
    ),
  ]);
  await expect(app.getByText('1 event, 1 task')).toBeVisible();
  await ui.pressButton('Review');
  const items = ui.getByRole('group', /^(Event|Task):/);
  const currentItems = ['Event: In progress', 'Task: 29 days overdue'];
  await ui.expectOrder(items, currentItems);

  await ui.pressButton('Dismiss all');
  await expect(ui.getByRole('button', /^Past/)).toBeHidden();
  await ui.pressUndo('Dismissed 3');
  await ui.pressButton('Past 3');
  await ui.expectOrder(items, [
    ...currentItems,
    'Event: Ended',
    'Task: 32 days overdue',
    `Task: ${UNDATED_TASK.text}`,
  ]);

  await ui.pressAdd('Ended');
  await ui.expectCalendar([
    { title: 'Ended', start: '2027-01-07T13:00:00.000Z' },
  ]);
  await ui.createReminder('32 days overdue', 'This evening');
  await ui.expectReminders([
    { title: '32 days overdue', alarmAt: '2027-01-07T23:00:00.000Z' },
  ]);
  await expect(ui.getByRole('button', 'Past 1')).toBeVisible();
});

test('the screenshot is one tap from a card and from the event sheet', async ({
  ui,
  page,
}) => {
  await ui.launchReview(createItemRecords(CONCERT));
  const image = ui.getByRole('img', 'Full screenshot');
  const getImageWidth = () =>
    image.evaluate(node => node.getBoundingClientRect().width);

  await ui.pressButton('View screenshot');
  await expect(image).toHaveJSProperty('naturalWidth', 1170);
  const fittedWidth = await getImageWidth();
  await ui.pressButton('Zoom in');
  await expect.poll(getImageWidth).toBeCloseTo(2 * fittedWidth);
  await ui.pressButton('Zoom out');
  await expect.poll(getImageWidth).toBeCloseTo(fittedWidth);
  await ui.pressButton('Close');

  await ui.pressButton('Edit event');
  await ui.fillField('Title', 'Velvet Comets');
  await ui.pressButton('View screenshot', ui.sheet);
  await expect(image).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(ui.getByRole('textbox', 'Title')).toHaveValue('Velvet Comets');
});

test('scrolling reaches the end of a long feed and of a long library', async ({
  page,
  ui,
}) => {
  await ui.launchLibrary(
    Array.from({ length: 210 }, (_, index) =>
      createRecord(index, { title: `Note ${index}` }),
    ),
  );
  for (const tab of ['Library', 'Review']) {
    await ui.openTab(tab);
    await page.mouse.move(200, 600);
    await expect(async () => {
      await page.mouse.wheel(0, 4000);
      expect(await ui.getByRole('button', /^Note 209/).count()).toBe(1);
    }).toPass({ intervals: [50], timeout: 60_000 });
  }
});
