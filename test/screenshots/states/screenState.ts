import {expect} from '@playwright/test';
import type {BrowserApp, LaunchOptions} from '../../support/browserApp';

export type ScreenState = LaunchOptions & {
  /** The user's steps from the launch to the state. */
  runSteps?: (app: BrowserApp) => Promise<void>;
  /** The state is reached when this text, or else this label, is shown. */
  expectedText?: string | RegExp;
  expectedLabel?: string | RegExp;
  /** Keeps the state's toast from hiding itself. */
  showsToast?: boolean;
};

export type ScreenStates = Record<string, ScreenState>;

/** Runs in the page. A toast's timeout is the only one of 2 seconds or more. */
function disableToastTimeout() {
  const {setTimeout} = window;
  Object.assign(window, {
    setTimeout: (callback: () => void, delayMs = 0) =>
      delayMs >= 2000 ? 0 : setTimeout(callback, delayMs),
  });
}

export async function reachState(app: BrowserApp, state: ScreenState) {
  if (state.showsToast) {
    await app.page.addInitScript(disableToastTimeout);
  }
  await app.launch(state);
  await state.runSteps?.(app);
  if (state.expectedText) {
    await expect(app.getText(state.expectedText)).toBeVisible();
  }
  if (state.expectedLabel) {
    const elements = app.page.getByLabel(state.expectedLabel);
    await expect(elements.filter({visible: true}).first()).toBeVisible();
  }
  await app.waitUntilSettled();
}
