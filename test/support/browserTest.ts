import {test as base, expect} from '@playwright/test';
import {BrowserApp} from './browserApp';

export type AppOptions = {fontScale: number};

/** Logged by a library, and only in a browser. */
const LIBRARY_MESSAGE_PATTERNS: RegExp[] = [];

/** A test that injects a crash throws an error with this text. */
const INJECTED_ERROR_PATTERN = /Injected render failure/;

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

    const ignoredPatterns = [
      ...LIBRARY_MESSAGE_PATTERNS,
      INJECTED_ERROR_PATTERN,
    ];
    const unexpectedMessages = messages.filter(
      message => !ignoredPatterns.some(pattern => pattern.test(message)),
    );
    expect(unexpectedMessages, 'console and page errors').toEqual([]);
  },
});
