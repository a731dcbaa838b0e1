import type {Locator, Page} from '@playwright/test';
import type {PreviewServices} from '../../dev/browser/previewServices';

/** Runs in the page, so it cannot use a variable from outside its body. */
type ServiceUpdate = (services: PreviewServices) => void;

export type LaunchOptions = {
  /** The preview's query string, such as `plan=pro&deals=3`. */
  query?: string;
  /** The JSON values to store by key. A reload does not store them again. */
  storage?: Record<string, unknown>;
  /** Changes the services before the first render. */
  prepareServices?: ServiceUpdate;
};

const SWIPE_DISTANCE = 160;
const SETTLED_FRAME_COUNT = 6;

/** Operates the preview as a user does, by role, label and text. */
export class BrowserApp {
  constructor(
    readonly page: Page,
    private readonly fontScale: number,
  ) {}

  async launch({query, storage = {}, prepareServices}: LaunchOptions = {}) {
    await this.page.addInitScript(values => {
      if (localStorage.length === 0) {
        for (const [key, value] of Object.entries(values)) {
          localStorage.setItem(key, JSON.stringify(value));
        }
      }
    }, storage);
    if (prepareServices) {
      // The entry point assigns `previewServices` just before it renders.
      await this.page.addInitScript(`
        Object.defineProperty(window, 'previewServices', {
          configurable: true,
          set(value) {
            Object.defineProperty(window, 'previewServices', {value});
            (${prepareServices})(value);
          },
        });`);
    }
    const parameters = new URLSearchParams(query);
    if (this.fontScale !== 1) {
      parameters.set('fontScale', String(this.fontScale));
    }
    await this.page.goto(`/?${parameters}`);
  }

  async updateServices(update: ServiceUpdate) {
    await this.page.evaluate(`void (${update})(window.previewServices)`);
  }

  /** A string `name` matches exactly. In an open sheet, the sheet's button wins. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', {name, exact: true}).last();
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', {name: label, exact: true});
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({visible: true}).first();
  }

  /** The rows of the Deals list, or the one whose deal has `dealName`. */
  getDealRows(dealName = ''): Locator {
    return this.page.getByRole('button', {name: `${dealName}, levered IRR`});
  }

  /** Presses each button in turn. */
  async pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) {
      await this.getButton(name).click();
    }
  }

  async openTab(name: 'Deals' | 'Compare' | 'Settings') {
    await this.page.getByRole('tab', {name}).click();
  }

  async openFirstDeal() {
    await this.getDealRows().first().click();
  }

  async selectOption(name: string) {
    await this.page.getByRole('radio', {name, exact: true}).last().click();
  }

  /** Checks the first `dealCount` deals of a checklist. */
  async checkDeals(dealCount: number) {
    for (let index = 0; index < dealCount; index++) {
      await this.page.getByRole('checkbox').nth(index).click();
    }
  }

  /** Replaces the text of each field, then removes the focus from it. */
  async fillFields(textsByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textsByLabel)) {
      const field = this.getField(label);
      await field.focus();
      await field.fill(text);
      await field.blur();
    }
  }

  async swipeLeft(row: Locator) {
    await row.hover();
    const {x, y, width, height} = (await row.boundingBox())!;
    const startX = x + width - 24;
    const centerY = y + height / 2;
    await this.page.mouse.move(startX, centerY);
    await this.page.mouse.down();
    await this.page.mouse.move(startX - SWIPE_DISTANCE, centerY, {steps: 8});
    await this.page.mouse.up();
    await this.waitUntilSettled();
  }

  /** Holds the pointer on `target` until `result` is visible. */
  async longPress(target: Locator, result: Locator) {
    await target.hover();
    await this.page.mouse.down();
    await result.waitFor();
    await this.page.mouse.up();
  }

  /** Presses Import and answers the file chooser with `text`. */
  async pickFile(name: string, text: string) {
    const chooserPromise = this.page.waitForEvent('filechooser');
    await this.pressButtons('Import');
    const chooser = await chooserPromise;
    await chooser.setFiles({
      name,
      mimeType: 'application/json',
      buffer: Buffer.from(text),
    });
  }

  /** Sends the events of a switch to another app, which the preview maps to AppState. */
  async enterBackground() {
    await this.page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
      document.dispatchEvent(new Event('visibilitychange'));
    });
  }

  /** Waits for the fonts, then until the DOM and all finite animations are at rest. */
  async waitUntilSettled() {
    await this.page.evaluate(async settledFrameCount => {
      let idleFrameCount = 0;
      const observer = new MutationObserver(() => (idleFrameCount = 0));
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      while (idleFrameCount < settledFrameCount) {
        await document.fonts.ready;
        await new Promise(requestAnimationFrame);
        const isAnimating = document
          .getAnimations()
          .some(
            ({playState, effect}) =>
              playState === 'running' &&
              effect?.getTiming().iterations !== Infinity,
          );
        idleFrameCount = isAnimating ? 0 : idleFrameCount + 1;
      }
      observer.disconnect();
    }, SETTLED_FRAME_COUNT);
  }
}
