import type {BrowserApp} from '../../support/browserApp';
import {enterNewDeal} from './editor';
import type {ScreenStates} from './screenState';
import {EXTREME_DEALS} from './stateData';

async function chooseComps(app: BrowserApp, dealCount: number) {
  await app.pressButtons('New deal', 'Use comps');
  await app.checkDeals(dealCount);
}

export const COMPS_STATES: ScreenStates = {
  'too-few-deals': {
    query: 'plan=pro&deals=1',
    runSteps: app => chooseComps(app, 0),
    expectedText: 'Save two deals first',
  },
  'one-chosen': {
    query: 'plan=pro&deals=4',
    runSteps: app => chooseComps(app, 1),
    expectedText: 'Choose at least 2 deals',
  },
  preview: {
    query: 'plan=pro&deals=4',
    runSteps: app => chooseComps(app, 3),
    expectedText: 'Average of 3 deals',
  },
  'preview-sheet': {
    query: 'plan=pro&deals=12',
    async runSteps(app) {
      await chooseComps(app, 2);
      await app.pressButtons('Preview');
    },
    expectedText: 'Average of 2 deals',
  },
  'discard-confirmation': {
    query: 'plan=pro&deals=2',
    async runSteps(app) {
      await enterNewDeal(app);
      await app.pressButtons('Use comps', 'Select all', 'Apply');
    },
    expectedText: 'Discard what you typed?',
  },
  extreme: {
    query: 'plan=pro',
    storage: {deals: EXTREME_DEALS},
    runSteps: app => chooseComps(app, 2),
    expectedText: 'Average of 2 deals',
  },
};
