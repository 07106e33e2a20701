import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import type { DeviceSeed } from '../../../dev/browser/Device';
import {
  MIN_WIDE_PAGE_WIDTH,
  SEED_QUERY,
} from '../../../dev/browser/pageModes';
import type { PhoneState, Photo } from '../../../dev/fakes/phoneState';
import { SAMPLE_WEEK_TIME } from '../../../dev/fakes/samples';

/** Operates the dev page's simulated phone. It needs no test runner, so benchmarks can use it. */
export class PhoneDriver {
  /** The app's document: the iframe's in a wide window, and the page's in a narrow one. */
  readonly app: Locator;
  /** Visible with `WIDE_VIEWPORT`. In a narrow window, "Open Settings" shows it over the app. */
  readonly panel: Locator;
  /** The open OS prompt. */
  readonly prompt: Locator;

  constructor(private readonly page: Page) {
    const isNarrow =
      (page.viewportSize()?.width ?? Infinity) < MIN_WIDE_PAGE_WIDTH;
    this.app = (isNarrow ? page : page.frameLocator('iframe')).locator('body');
    this.panel = page.getByRole('complementary', { name: 'Device panel' });
    this.prompt = this.app.locator('.system-prompt');
  }

  /** Sets the browser's clock to `wallTime` in its time zone. The clock keeps advancing. */
  async setTime(wallTime = SAMPLE_WEEK_TIME): Promise<void> {
    await this.page.clock.setSystemTime(
      await this.page.evaluate(time => Date.parse(time), wallTime),
    );
  }

  /** Writes `seed` to the browser's storage, and leaves the app closed. */
  async seed(seed: DeviceSeed): Promise<void> {
    await this.page.goto(`/${SEED_QUERY}`);
    // Playwright transfers one string much faster than thousands of objects.
    await this.page.evaluate(
      async json => (await window.devicePromise).seed(JSON.parse(json)),
      JSON.stringify(seed),
    );
  }

  /** Loads the page, after writing `seed` if given. An app that is running is killed. */
  async launch(seed?: DeviceSeed): Promise<void> {
    if (seed) await this.seed(seed);
    await this.page.goto('/');
    await this.waitForApp();
  }

  /** Deletes the app's storage and permissions, keeps the keychain, and launches the app. */
  async reinstall(): Promise<void> {
    const reloaded = this.page.waitForEvent('load');
    await this.page.evaluate(
      () => void window.devicePromise.then(device => device.reinstall()),
    );
    await reloaded;
    await this.waitForApp();
  }

  /** Reads a field of the phone's state once. Use it with `expect.poll`. */
  getField<Field extends keyof PhoneState>(
    field: Field,
  ): Promise<PhoneState[Field]> {
    return this.page.evaluate(
      async name =>
        (await window.devicePromise).phone.getState()[name as Field],
      field as string,
    );
  }

  /** Applies `changes` while the app stays where it is. */
  setState(changes: Partial<PhoneState>): Promise<void> {
    return this.page.evaluate(
      async state => (await window.devicePromise).phone.setState(state),
      changes,
    );
  }

  /** Leaves the app, applies `changes` and returns to the app. */
  changeOutsideApp(changes: Partial<PhoneState> = {}): Promise<void> {
    return this.page.evaluate(
      async state => (await window.devicePromise).changeOutsideApp(state),
      changes,
    );
  }

  /** Changes permissions in the phone's settings, and returns to the app. */
  async setPermissions(
    changes: Partial<PhoneState['permissions']>,
  ): Promise<void> {
    await this.changeOutsideApp({
      permissions: { ...(await this.getField('permissions')), ...changes },
    });
    const backButton = this.page.getByRole('button', {
      name: 'Back to the app',
    });
    if (await backButton.isVisible()) await backButton.click();
  }

  /** Presses the button with `label` in the open OS prompt, or in the next one. */
  answerPrompt(label: string | RegExp): Promise<void> {
    return this.prompt
      .getByRole('button', { name: label, exact: true })
      .click();
  }

  /** Adds the photos with `fileNames` to the selection in the OS picker of limited access. */
  async selectLimitedPhotos(fileNames: string[]): Promise<void> {
    for (const name of fileNames)
      await this.prompt.getByRole('checkbox', { name, exact: true }).check();
    await this.answerPrompt('Done');
  }

  /** Adds a file to Photos, captured now. `content` defaults to that of the file at `filePath`. */
  async addPhoto(filePath: string, content?: Buffer): Promise<Photo> {
    const base64 = (content ?? (await readFile(filePath))).toString('base64');
    return this.page.evaluate(
      async ({ name, dataUrl }) => {
        const blob = await (await fetch(dataUrl)).blob();
        return (await window.devicePromise).importPhoto(new File([blob], name));
      },
      { name: path.basename(filePath), dataUrl: `data:;base64,${base64}` },
    );
  }

  /** Adds a drawn screenshot of a note, captured now. The first is "Lunch with Noor". */
  takeScreenshot(): Promise<Photo> {
    return this.page.evaluate(async () =>
      (await window.devicePromise).takeScreenshot(),
    );
  }

  /** Deletes a photo outside the app. */
  deletePhoto(assetId: string): Promise<void> {
    return this.page.evaluate(
      async id => (await window.devicePromise).deletePhoto(id),
      assetId,
    );
  }

  /** Resolves when the task has ended. The app stays in the background. */
  runBackgroundTask(): Promise<void> {
    return this.page.evaluate(async () =>
      (await window.devicePromise).runBackgroundTask(),
    );
  }

  getStoredValues(): Promise<Record<string, string>> {
    return this.page.evaluate(async () =>
      Object.fromEntries((await window.devicePromise).storedValues),
    );
  }

  getStoredImagePaths(): Promise<string[]> {
    return this.page.evaluate(async () =>
      (await window.devicePromise).storedImages.getPaths(),
    );
  }

  private waitForApp() {
    return this.app.locator('.app-window').waitFor();
  }
}
