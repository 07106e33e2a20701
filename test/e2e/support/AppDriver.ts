import { expect, type Locator } from '@playwright/test';
import type {
  PhoneCalendarEntry,
  PhoneReminder,
} from '../../../dev/fakes/phoneState';
import type { Screenshot } from '../../../src/domain/screenshot';
import { getOriginalPhotos } from '../../support/records';
import { createSeed } from './createSeed';
import type { PhoneDriver } from './PhoneDriver';

type Name = string | RegExp;
type Role = Parameters<Locator['getByRole']>[0];
type SeedOptions = Parameters<typeof createSeed>[0];

/** Operates Review, Tasks and Detail by role and accessible name. */
export class AppDriver {
  /** The top sheet, dialog or viewer. */
  readonly sheet: Locator;
  readonly cards: Locator;
  readonly caughtUpHeading: Locator;

  constructor(private readonly phone: PhoneDriver) {
    this.sheet = phone.app.getByRole('dialog').last();
    this.cards = phone.app.getByRole('article');
    this.caughtUpHeading = this.getByRole('heading', 'All caught up');
  }

  /** Launches into Library. Calendar and reminders are allowed unless `options` has `permissions`. */
  launchLibrary(screenshots: Screenshot[], options: SeedOptions = {}) {
    return this.phone.launch(
      createSeed({
        screenshots,
        photos: getOriginalPhotos(screenshots),
        permissions: { calendar: 'granted', reminders: 'granted' },
        modelMode: 'canned',
        ...options,
      }),
    );
  }

  async launchReview(screenshots: Screenshot[], options?: SeedOptions) {
    await this.launchLibrary(screenshots, options);
    await this.openTab('Review');
  }

  getByRole(role: Role, name: Name, scope = this.phone.app) {
    return scope.getByRole(role, { name, exact: true });
  }

  getCard(title: string) {
    return this.getByRole('article', title);
  }

  getEvent(title: string) {
    return this.getByRole('group', `Event: ${title}`);
  }

  getTask(text: string) {
    return this.getByRole('group', `Task: ${text}`);
  }

  getTaskCheckbox(text: string) {
    return this.getByRole('checkbox', `Mark done: ${text}`);
  }

  getAlert(text: Name) {
    return this.phone.app.getByRole('alert').filter({ hasText: text });
  }

  pressButton(name: Name, scope?: Locator) {
    return this.getByRole('button', name, scope).click();
  }

  pressAdd(eventTitle: string) {
    return this.pressButton('Add to calendar', this.getEvent(eventTitle));
  }

  /** Presses Undo in the toast that contains `message`. */
  pressUndo(message: Name) {
    return this.pressButton(
      'Undo',
      this.phone.app.getByRole('status').filter({ hasText: message }),
    );
  }

  fillField(label: string, text: string) {
    return this.getByRole('textbox', label).fill(text);
  }

  openTab(name: string) {
    return this.phone.app.getByRole('tab', { name }).click();
  }

  /** Presses the row or card whose name starts with `title`. */
  async openDetail(title: string) {
    await this.pressButton(new RegExp(`^${title}`));
    await expect(this.getByRole('button', 'More actions')).toBeVisible();
  }

  async createReminder(taskText: string, preset: string) {
    await this.pressButton('Create reminder', this.getTask(taskText));
    await this.pressButton(new RegExp(`^${preset}`), this.sheet);
  }

  /** Fills the open picker and confirms it. `day` is as in `January 20`, and `time` as in `7:30 PM`. */
  async pickDateTime({ day, time }: { day?: string; time?: string }) {
    if (day) await this.sheet.getByRole('radio', { name: `${day},` }).click();
    if (time) {
      const [hour = '', minute = '', period = ''] = time.split(/[: ]/);
      await this.fillField('Hour', hour);
      await this.fillField('Minute', minute);
      await this.getByRole('radio', period).click();
    }
    await this.pressButton('Set');
  }

  expectReviewCount(count: number) {
    return expect(this.getByRole('tab', /^Review/)).toHaveAccessibleName(
      count === 0 ? 'Review' : `Review, ${count} waiting`,
    );
  }

  /** Asserts the names of `elements` from top to bottom. Recycled rows are not in DOM order. */
  expectOrder(elements: Locator, names: string[]) {
    const getNames = () =>
      elements.evaluateAll(nodes =>
        nodes
          .sort(
            (first, second) =>
              first.getBoundingClientRect().top -
              second.getBoundingClientRect().top,
          )
          .map(node => node.ariaLabel ?? node.textContent),
      );
    return expect.poll(getNames).toEqual(names);
  }

  /** Asserts that the calendar holds exactly these entries, in the order of creation. */
  expectCalendar(entries: Partial<PhoneCalendarEntry>[]) {
    return expect
      .poll(() => this.phone.getField('calendarEntries'))
      .toMatchObject(entries);
  }

  /** Asserts the exact reminders: system reminders on iOS, and events with an alarm on Android. */
  async expectReminders(
    reminders: (Partial<PhoneReminder> & Pick<PhoneReminder, 'alarmAt'>)[],
  ) {
    const isAndroid = (await this.phone.getField('platform')) === 'android';
    if (isAndroid)
      await this.expectCalendar(
        reminders.map(({ alarmAt, ...fields }) => ({
          ...fields,
          start: String(alarmAt),
          alarmMinutesBefore: 0,
        })),
      );
    await expect
      .poll(() => this.phone.getField('reminders'))
      .toMatchObject(isAndroid ? [] : reminders);
  }
}
