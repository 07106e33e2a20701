import type { Locator, Page } from '@playwright/test';
import { expect, PHONE_VIEWPORT, test } from './support/fixtures';
import {
  AMBIGUOUS_EVENTS,
  CERTAIN_EVENTS,
  COMPLETED_TASKS,
  DISMISSED_EVENTS,
  REMINDED_TASKS,
  SUMMARY_RECORDS,
  WEEK_RECORDS,
} from './support/referenceWeek';

const MAX_TAP_COUNT = 35;
const SCROLL_STEP = 400;

test.use({
  viewport: PHONE_VIEWPORT,
  contextOptions: { reducedMotion: 'no-preference' },
});

/** Counts the taps that the page receives outside OS prompts. */
function createTapCounter(page: Page) {
  return page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    document.addEventListener(
      'pointerdown',
      ({ target }) => {
        if (!(target as Element).closest('.system-prompt'))
          counter.tapCount += 1;
      },
      { capture: true },
    );
    return counter;
  });
}

/** Scrolls down until the list has mounted `target`, and calls `onStep` at each position. */
async function scrollDownTo(target: Locator, onStep?: () => Promise<void>) {
  const { mouse } = target.page();
  await expect(async () => {
    const isMounted = await target.isVisible();
    await onStep?.();
    if (!isMounted) {
      await mouse.move(PHONE_VIEWPORT.width / 2, PHONE_VIEWPORT.height / 2);
      await mouse.wheel(0, SCROLL_STEP);
    }
    expect(isMounted).toBe(true);
  }).toPass({ intervals: [50], timeout: 30_000 });
}

function toUtc(wallTime: string, addedHours = 0) {
  return new Date(
    Date.parse(`${wallTime}-05:00`) + addedHours * 3_600_000,
  ).toISOString();
}

function getExpectedNotes(title: string) {
  const record = WEEK_RECORDS.find(candidate => candidate.title === title);
  const itemName = record?.events[0]?.id ?? `task ${record?.tasks[0]?.id}`;
  return `${record?.summary}\n\nSnapsprig ${itemName}`;
}

test(`the reference week takes at most ${MAX_TAP_COUNT} taps from Library to "All caught up"`, async ({
  ui,
  page,
  phone,
}) => {
  await ui.launchLibrary(WEEK_RECORDS, { permissions: {} });
  await ui.expectReviewCount(70);
  const tapCounter = await createTapCounter(page);
  const decideCard = async (
    title: string,
    decide: (card: Locator) => Promise<void>,
  ) => {
    const card = ui.getCard(title);
    await scrollDownTo(card);
    await decide(card);
    await expect(
      page.getByRole('article', { name: title, includeHidden: true }),
    ).toHaveCount(0);
  };

  await ui.pressButton('Review');
  for (const { title } of DISMISSED_EVENTS)
    await decideCard(title, card => ui.pressButton('Dismiss', card));

  for (const { title } of AMBIGUOUS_EVENTS) {
    await decideCard(title, async card => {
      await ui.pressButton('Add to calendar', card);
      await ui.pressButton('Add event');
      if (title === AMBIGUOUS_EVENTS[0]?.title)
        await phone.answerPrompt('Allow Full Access');
    });
  }

  await ui.getByRole('heading', 'Review').scrollIntoViewIfNeeded();
  await ui.pressButton(/^Add all/);
  await ui.pressButton('Add 10 events');
  await expect(
    page.getByRole('group', { name: /^Event:/, includeHidden: true }),
  ).toHaveCount(0);

  for (const { text, preset } of REMINDED_TASKS) {
    await decideCard(text, async card => {
      await ui.pressButton('Create reminder', card);
      await ui.pressButton(new RegExp(`^${preset}`));
      if (text === REMINDED_TASKS[0]?.text) await phone.answerPrompt('Allow');
    });
  }

  for (const { text } of COMPLETED_TASKS)
    await decideCard(text, card =>
      card.getByRole('checkbox', { name: 'Mark done' }).click(),
    );

  const shownSummaries = new Set<string>();
  await scrollDownTo(
    page.getByRole('button', { name: SUMMARY_RECORDS.at(-1)?.summary }).last(),
    async () => {
      for (const text of await ui
        .getByRole('button', /^Article/)
        .allTextContents())
        shownSummaries.add(text);
    },
  );
  for (const { summary } of SUMMARY_RECORDS)
    expect([...shownSummaries].join()).toContain(summary);
  await ui.getByRole('heading', 'Review').scrollIntoViewIfNeeded();
  await ui.pressButton('Mark all reviewed');
  await expect(ui.caughtUpHeading).toBeInViewport();

  const { tapCount } = await tapCounter.jsonValue();
  test.info().annotations.push({ type: 'taps', description: String(tapCount) });
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);

  expect(await phone.getField('calendarEntries')).toEqual(
    [...AMBIGUOUS_EVENTS, ...CERTAIN_EVENTS].map(
      ({ title, start, end, allDay, location = null }) => ({
        id: expect.any(String),
        calendarId: 'personal',
        title,
        location,
        allDay,
        notes: getExpectedNotes(title),
        ...(allDay
          ? { start, end: end ?? start, alarmMinutesBefore: 6 * 60 }
          : {
              start: toUtc(start),
              end: end ? toUtc(end) : toUtc(start, 1),
              alarmMinutesBefore: 60,
            }),
      }),
    ),
  );
  expect(await phone.getField('reminders')).toEqual(
    REMINDED_TASKS.map(({ text, alarmTime }) => ({
      id: expect.any(String),
      listId: 'reminders',
      title: text,
      alarmAt: toUtc(alarmTime),
      notes: getExpectedNotes(text),
      isCompleted: false,
    })),
  );
  await ui.openTab('Tasks');
  await expect(page.getByRole('radio')).toHaveText(['Open 8', 'Done 4']);
});
