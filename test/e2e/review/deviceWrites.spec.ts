import type { Page } from '@playwright/test';
import type { Fault } from '../../../dev/fakes/phoneState';
import { createRecord } from '../../support/records';
import type { PhoneDriver } from '../support/PhoneDriver';
import { expect, PLATFORMS, test } from './support/fixtures';
import { AMBIGUOUS_DINNER, BILL, CONCERT, DENTIST } from './support/records';

const RECORD = createRecord(0, { events: [DENTIST, CONCERT], tasks: [BILL] });

/** Asserts the titles of all calendar entries, followed by those of all reminders. */
function expectWrittenTitles(phone: PhoneDriver, titles: string[]) {
  const getTitles = async () =>
    [
      ...(await phone.getField('calendarEntries')),
      ...(await phone.getField('reminders')),
    ].map(({ title }) => title);
  return expect.poll(getTitles).toEqual(titles);
}

/** Turns `fault` on as soon as the app has written to the calendar or the reminders. */
function injectFaultAfterDeviceWrite(page: Page, fault: Fault) {
  return page.evaluate(
    async faults => {
      const { phone } = await window.devicePromise;
      phone.subscribe((state, previous) => {
        if (
          state.calendarEntries !== previous.calendarEntries ||
          state.reminders !== previous.reminders
        )
          phone.setState({ faults });
      });
    },
    [fault],
  );
}

test('a double tap writes one event and one reminder', async ({
  ui,
  phone,
}) => {
  await ui.launchReview([RECORD]);
  await ui
    .getByRole('button', 'Add to calendar', ui.getEvent('Dentist'))
    .dblclick();
  await expect(ui.getEvent('Dentist')).toContainText('Added');

  await ui.pressButton('Create reminder');
  // Both clicks arrive before the write has finished, as they can on a phone.
  await ui.getByRole('button', /^When due/).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect(ui.getByRole('button', 'Change reminder')).toBeVisible();
  await expectWrittenTitles(phone, ['Dentist', BILL.text]);

  await ui.pressUndo('Reminder set');
  await expectWrittenTitles(phone, ['Dentist']);
});

test('the second tap of a double tap reaches no other control', async ({
  ui,
}) => {
  await ui.launchReview([
    createRecord(0, { events: [CONCERT, AMBIGUOUS_DINNER], tasks: [BILL] }),
  ]);
  await ui.getByRole('button', 'Dismiss', ui.getEvent('Concert')).dblclick();
  await ui.pressAdd('Dinner');
  await ui.getByRole('button', 'Add event').dblclick();

  await expect(ui.getEvent('Dinner')).toContainText('Added');
  await expect(ui.getEvent('Concert')).toContainText('Dismissed');
  await ui.expectCalendar([{ title: 'Dinner' }]);
});

test('Add all reports a write that fails partway, and leaves the other events pending', async ({
  ui,
  page,
  phone,
}) => {
  await ui.launchReview([RECORD]);
  await injectFaultAfterDeviceWrite(page, 'calendarWrite');
  await ui.pressButton(/^Add all/);
  await ui.pressButton('Add 2 events');

  await expect(ui.getAlert(/Added 1 of 2 events.*didn't accept/)).toBeVisible();
  await expectWrittenTitles(phone, ['Dentist']);
  await expect(
    ui.getByRole('button', 'Add to calendar', ui.getEvent('Concert')),
  ).toBeVisible();
});

for (const platform of PLATFORMS) {
  test(`a kill between the device write and the state write leaves one entry on ${platform}`, async ({
    ui,
    page,
    phone,
  }) => {
    const repeatAfterKill = async (
      decide: () => Promise<void>,
      titles: string[],
    ) => {
      // A failed state write leaves in storage what a kill at that point would.
      await injectFaultAfterDeviceWrite(page, 'keyValueWrite');
      await decide();
      await expect(ui.getAlert("Couldn't save")).toBeVisible();
      await expectWrittenTitles(phone, titles);
      await phone.setState({ faults: [] });
      await phone.launch();
      await ui.openTab('Review');
      await decide();
    };
    await ui.launchReview([RECORD], { platform });

    await repeatAfterKill(() => ui.pressAdd('Dentist'), ['Dentist']);
    await expect(ui.getEvent('Dentist')).toContainText('Added');
    await repeatAfterKill(
      () => ui.createReminder(BILL.text, 'When due'),
      ['Dentist', BILL.text],
    );
    await expect(ui.getByRole('button', 'Change reminder')).toBeVisible();
    await expectWrittenTitles(phone, ['Dentist', BILL.text]);
  });

  test(`a denied permission links to Settings, and a failed write says why, on ${platform}`, async ({
    ui,
    phone,
  }) => {
    const visitSettings = async (toastText: string, visitCount: number) => {
      await ui.pressButton('Open Settings', ui.getAlert(toastText));
      await ui.pressButton('Back to the app');
      expect(await phone.getField('settingsOpenCount')).toBe(visitCount);
    };
    await ui.launchReview([RECORD], { platform, permissions: {} });
    await ui.pressAdd('Dentist');
    await phone.answerPrompt(/Don't allow/i);
    await visitSettings('access to your calendar', 1);

    await ui.createReminder(BILL.text, 'When due');
    if (platform === 'ios') await phone.answerPrompt("Don't Allow");
    await visitSettings('Snapsprig needs', 2);
    await phone.setPermissions({ calendar: 'granted', reminders: 'granted' });

    await phone.setState({ faults: ['calendarWrite', 'reminderWrite'] });
    await ui.pressButton(/^When due/);
    await expect(ui.getAlert("didn't accept the change")).toBeVisible();
    await ui.pressButton('Close');
    await ui.pressAdd('Dentist');
    await expect(
      ui.getAlert("calendar didn't accept the change"),
    ).toBeVisible();
    await phone.setState({ faults: ['noWritableCalendar'] });
    await ui.pressAdd('Dentist');
    await expect(ui.getAlert('no calendar that can be edited')).toBeVisible();
    await expectWrittenTitles(phone, []);

    await phone.setState({ faults: [] });
    await ui.pressAdd('Dentist');
    await ui.createReminder(BILL.text, 'When due');
    await expectWrittenTitles(phone, ['Dentist', BILL.text]);
  });
}
