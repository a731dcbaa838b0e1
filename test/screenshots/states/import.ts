import type {Deal} from '../../../src/domain/deal';
import {buildDeal} from '../../support/dealBuilders';
import type {ScreenState, ScreenStates} from './screenState';
import {buildCaseDeal, EXTREME_DEALS, UNBROKEN_NAME_DEAL} from './stateData';

const FILE_NAME = 'Broker package.json';

function buildFileText(deals: Deal[], schemaVersion = 1) {
  return JSON.stringify({format: 'deal-screen', schemaVersion, deals});
}

const THREE_DEAL_TEXT = buildFileText(
  ['Harbor Row', 'Juniper Court', 'Vine Street Twelve'].map(caseName =>
    buildCaseDeal(caseName),
  ),
);

/** Picks a file that holds `fileText`, then presses `buttonNames` in turn. */
function defineState(
  fileText: string,
  expectedText: string,
  ...buttonNames: string[]
): ScreenState {
  return {
    async runSteps(app) {
      await app.pickFile(FILE_NAME, fileText);
      await app.pressButtons(...buttonNames);
    },
    expectedText,
  };
}

export const IMPORT_STATES: ScreenStates = {
  reading: {
    prepareServices: ({files}) => {
      files.pickFile = async () => ({
        name: 'Broker package.json',
        readText: () => new Promise(() => {}),
      });
    },
    runSteps: app => app.pressButtons('Import'),
    expectedText: 'Reading the file',
  },
  preview: defineState(THREE_DEAL_TEXT, 'Import 3 deals'),
  'over-limit': {
    ...defineState(THREE_DEAL_TEXT, '2 deals will be skipped'),
    query: 'deals=2',
  },
  'no-room': {
    query: 'deals=3',
    async runSteps(app) {
      await app.getDealRows().first().waitFor();
      await app.page.evaluate(
        ([name, text]) =>
          window.previewServices.files.openFile({
            name,
            readText: async () => text,
          }),
        [FILE_NAME, THREE_DEAL_TEXT],
      );
    },
    expectedText: '3 deals will be skipped',
  },
  'error-not-deal-file': defineState('Rent roll', 'is not a deal export'),
  'error-damaged': defineState(THREE_DEAL_TEXT.slice(0, 200), 'is incomplete'),
  'error-newer-version': defineState(
    buildFileText([buildDeal()], 2),
    'Update Perdoor',
  ),
  'error-no-deals': defineState(buildFileText([]), 'No deals in this file'),
  'error-too-large': defineState(' '.repeat(5_000_001), 'too large'),
  'error-invalid-deal': defineState(
    buildFileText([buildDeal({inputs: {ltvPct: 95}})]),
    'LTV must be',
  ),
  'error-unreadable': {
    prepareServices: ({files}) => {
      files.pickFile = async () => ({
        name: 'Broker package.json',
        readText: () => Promise.reject(new Error('Injected read failure')),
      });
    },
    runSteps: app => app.pressButtons('Import'),
    expectedText: "Couldn't read this file",
  },
  done: defineState(
    buildFileText([buildDeal()]),
    '1 deal imported',
    'Import 1 deal',
  ),
  'done-with-skipped': {
    ...defineState(THREE_DEAL_TEXT, '2 deals skipped', 'Import 1 deal'),
    query: 'deals=2',
  },
  extreme: {
    ...defineState(buildFileText(EXTREME_DEALS), '1 deal will be skipped'),
    query: 'deals=2',
  },
  'extreme-done': defineState(
    buildFileText([UNBROKEN_NAME_DEAL]),
    '1 deal imported',
    'Import 1 deal',
  ),
};
