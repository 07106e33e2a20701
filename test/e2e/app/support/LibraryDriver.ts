import type { Locator } from '@playwright/test';
import { AppDriver } from '../../support/AppDriver';
import type { PhoneDriver } from '../../support/PhoneDriver';

type Name = string | RegExp;

/** Adds the controls of Library, Picker, Search and Settings. */
export class LibraryDriver extends AppDriver {
  private readonly app: Locator;
  /** The rows of Library or Search, whichever is shown. */
  readonly rows: Locator;
  readonly quotaBadge: Locator;
  /** The Picker's rendered cells. */
  readonly cells: Locator;
  /** The app's own confirmation dialog, as opposed to an OS prompt. */
  readonly dialog: Locator;

  constructor(phone: PhoneDriver) {
    super(phone);
    const { app } = phone;
    this.app = app;
    this.rows = app.getByRole('button').and(app.getByTestId('screenshot-row'));
    this.quotaBadge = this.getButton(/^Free extractions/);
    this.cells = app.getByRole('checkbox', { name: /^Screenshot/ });
    this.dialog = this.sheet.getByRole('alertdialog');
  }

  getButton(name: Name): Locator {
    return this.getByRole('button', name);
  }

  getHeading(name: Name): Locator {
    return this.getByRole('heading', name);
  }

  /** Matches a substring, and skips the screens that are mounted but not shown. */
  getText(text: Name): Locator {
    return this.app
      .getByText(text)
      .and(this.app.locator(':visible:not([aria-hidden="true"] *)'));
  }

  getRow(text: Name): Locator {
    return this.rows.filter({ hasText: text });
  }

  getCell(assetId: string): Locator {
    return this.cells.and(this.app.getByTestId(`asset-${assetId}`));
  }

  getSwitch(name: RegExp): Locator {
    return this.app.getByRole('switch', { name });
  }

  getRadio(name: Name): Locator {
    return this.getByRole('radio', name);
  }

  answerDialog(name: string): Promise<void> {
    return this.pressButton(name, this.dialog);
  }

  /** Picks an option in the open sheet. */
  pickOption(name: string): Promise<void> {
    return this.sheet.getByRole('radio', { name }).click();
  }

  /** Uses the tab bar's button. An empty Library has another with the same name. */
  openPicker(): Promise<void> {
    return this.getButton('Add screenshots').last().click();
  }

  /** Opens the Picker, selects `assetIds` and presses "Process N". */
  async processAssets(assetIds: string[]): Promise<void> {
    await this.openPicker();
    for (const assetId of assetIds) await this.getCell(assetId).click();
    await this.pressButton(`Process ${assetIds.length}`);
  }

  /** Chooses an action from Detail's menu. */
  async runRecordAction(
    name: 'Re-process' | 'Remove from Photos' | 'Delete record',
  ): Promise<void> {
    await this.pressButton('More actions');
    await this.pressButton(new RegExp(`^${name}`));
  }

  openSearch(): Promise<void> {
    return this.pressButton('Search your screenshots');
  }

  enterQuery(query: string): Promise<void> {
    return this.app.getByRole('searchbox').fill(query);
  }

  async openDeleteAllDialog(): Promise<void> {
    await this.openTab('Settings');
    await this.pressButton('Delete all data');
  }

  async confirmDeleteAll(): Promise<void> {
    await this.fillField('Type DELETE to confirm', 'DELETE');
    await this.answerDialog('Delete everything');
  }
}
