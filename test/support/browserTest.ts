import {test as base, expect} from '@playwright/test';
import {BrowserApp} from './browserApp';

export type AppOptions = {fontScale: number};

const EXPECTED_MESSAGE_PATTERNS = [
  // Reanimated reports the system setting in a development build.
  /^\[Reanimated\] Reduced motion setting is enabled/,
  // The error that a test throws to reach the error boundary.
  /Injected render failure/,
];

/** `app` fails its test on a console error, a console warning or a page error. */
export const test = base.extend<AppOptions & {app: BrowserApp}>({
  fontScale: [1, {option: true}],
  app: async ({page, fontScale}, runTest) => {
    const messages: string[] = [];
    page.on('pageerror', error => messages.push(String(error)));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        messages.push(message.text());
      }
    });

    await runTest(new BrowserApp(page, fontScale));

    const unexpectedMessages = messages.filter(
      message =>
        !EXPECTED_MESSAGE_PATTERNS.some(pattern => pattern.test(message)),
    );
    expect(unexpectedMessages, 'console and page errors').toEqual([]);
  },
});
