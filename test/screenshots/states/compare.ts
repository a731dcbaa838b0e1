import type {BrowserApp} from '../../support/browserApp';
import type {ScreenStates} from './screenState';
import {EXTREME_DEALS} from './stateData';

const openCompare = (app: BrowserApp) => app.openTab('Compare');

export async function compareAllDeals(app: BrowserApp) {
  await openCompare(app);
  await app.pressButtons('Select all', 'Compare deals');
}

export const COMPARE_STATES: ScreenStates = {
  paywall: {query: 'deals=2', runSteps: openCompare, expectedText: '$79.99'},
  'too-few-deals': {
    query: 'plan=pro&deals=1',
    runSteps: openCompare,
    expectedText: 'Save two deals to compare',
  },
  choosing: {
    query: 'plan=pro&deals=4',
    async runSteps(app) {
      await openCompare(app);
      await app.checkDeals(2);
    },
    expectedText: '2 deals chosen',
  },
  'choosing-searchable': {
    query: 'plan=pro&deals=12',
    runSteps: openCompare,
    expectedText: 'Choose at least 2 deals',
  },
  'table-of-2': {
    query: 'plan=pro&deals=2',
    runSteps: compareAllDeals,
    expectedText: '2 of 2 deals',
  },
  'table-of-12': {
    query: 'plan=pro&deals=12',
    runSteps: compareAllDeals,
    expectedText: '12 of 12 deals',
  },
  'extreme-choosing': {
    query: 'plan=pro',
    storage: {deals: EXTREME_DEALS},
    runSteps: openCompare,
    expectedText: 'Choose at least 2 deals',
  },
  extreme: {
    query: 'plan=pro',
    storage: {deals: EXTREME_DEALS},
    runSteps: compareAllDeals,
    expectedText: '2 of 2 deals',
  },
};
