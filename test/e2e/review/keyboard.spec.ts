import type { Locator } from '@playwright/test';
import { createRecord } from '../../support/records';
import { expect, PHONE_VIEWPORT, test } from './support/fixtures';
import {
  AMBIGUOUS_DINNER,
  BILL,
  createItemRecords,
  DENTIST,
  DENTIST_ENTRY,
  UNDATED_TASK,
} from './support/records';

const MAX_TAB_COUNT = 60;

test.use({ viewport: PHONE_VIEWPORT });

/** Tabs through shown controls until `control` has the focus, then presses `key`. */
async function activateControl(control: Locator, key: 'Enter' | 'Space') {
  const { keyboard } = control.page();
  const hasFocus = () =>
    control.evaluate(node => node === document.activeElement);
  for (
    let tabCount = 0;
    tabCount < MAX_TAB_COUNT && !(await hasFocus());
    tabCount++
  ) {
    await keyboard.press('Tab');
    expect(
      await control
        .page()
        .locator('[aria-hidden=true] :focus')
        .allTextContents(),
      'hidden controls with the focus',
    ).toEqual([]);
  }
  await expect(control).toBeFocused();
  await keyboard.press(key);
}

test('the core job works by keyboard alone, and the focus follows the sheets', async ({
  ui,
  page,
}) => {
  await ui.launchLibrary([
    ...createItemRecords(AMBIGUOUS_DINNER),
    createRecord(1, { events: [DENTIST], tasks: [BILL, UNDATED_TASK] }),
    createRecord(2),
  ]);
  const getAddButton = (title: string) =>
    ui.getByRole('button', 'Add to calendar', ui.getEvent(title));
  const expectFocusInSheet = async (title: string) => {
    await expect(ui.getByRole('heading', title, ui.sheet)).toBeVisible();
    await expect
      .poll(() => ui.sheet.evaluate(node => node.matches(':focus-within')))
      .toBe(true);
  };
  await activateControl(ui.getByRole('tab', /^Review/), 'Enter');

  await activateControl(getAddButton('Dinner'), 'Enter');
  await expectFocusInSheet('Add to calendar');
  await page.keyboard.press('Escape');
  await expect(ui.sheet).toBeHidden();
  await expect.soft(getAddButton('Dinner')).toBeFocused();

  await activateControl(getAddButton('Dinner'), 'Space');
  const startField = ui.getByRole('button', /^Starts:/);
  await activateControl(startField, 'Enter');
  await expectFocusInSheet('Starts');
  await activateControl(ui.getByRole('radio', 'PM'), 'Space');
  await expect.soft(ui.getByRole('radio', 'PM')).toBeChecked();
  await activateControl(ui.getByRole('button', 'Set'), 'Enter');
  await expect.soft(startField).toBeFocused();
  await activateControl(ui.getByRole('button', 'Add event'), 'Enter');
  await expect(
    page.getByRole('article', { name: 'Dinner', includeHidden: true }),
  ).toHaveCount(0);

  await activateControl(getAddButton('Dentist'), 'Enter');
  await activateControl(
    ui.getByRole('button', 'Create reminder', ui.getTask(BILL.text)),
    'Enter',
  );
  await expectFocusInSheet('Create reminder');
  await activateControl(ui.getByRole('button', /^When due/), 'Space');
  await expect.soft(ui.getByRole('button', 'Change reminder')).toBeFocused();
  await activateControl(ui.getTaskCheckbox(UNDATED_TASK.text), 'Space');
  await expect(page.getByRole('article', { includeHidden: true })).toHaveCount(
    0,
  );
  await activateControl(ui.getByRole('button', 'Mark all reviewed'), 'Enter');

  await expect(ui.caughtUpHeading).toBeVisible();
  await ui.expectCalendar([
    { title: 'Dinner', start: '2027-01-23T00:30:00.000Z' },
    DENTIST_ENTRY,
  ]);
  await ui.expectReminders([
    { title: BILL.text, alarmAt: '2027-01-20T14:00:00.000Z' },
  ]);
});
