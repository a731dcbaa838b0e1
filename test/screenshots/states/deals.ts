import type {BrowserApp} from '../../support/browserApp';
import {buildDeal} from '../../support/dealBuilders';
import type {ScreenStates} from './screenState';
import {buildCaseDeal, EXTREME_DEALS, UNBROKEN_NAME_DEAL} from './stateData';

async function swipeFirstRow(app: BrowserApp) {
  await app.swipeLeft(app.getDealRows().first());
}

async function startDeletion(app: BrowserApp) {
  await swipeFirstRow(app);
  await app.page.getByText('Delete', {exact: true}).first().click();
}

export const DEALS_STATES: ScreenStates = {
  loading: {
    prepareServices: ({keyValueStore}) => {
      keyValueStore.getItem = () => new Promise(() => {});
    },
    expectedText: 'Loading your deals',
  },
  empty: {expectedText: 'No deals yet'},
  filled: {query: 'plan=pro&deals=4', expectedText: '4 deals saved'},
  'at-limit': {query: 'deals=3', expectedText: '3 of 3 free deals saved'},
  'over-limit': {query: 'deals=5', expectedText: 'Over the free limit'},
  loss: {
    storage: {
      deals: [
        buildCaseDeal('negative cash flow in every year', 'Quarry Lofts'),
        buildCaseDeal('sign change without a root', 'Mill Pond Arms'),
      ],
    },
    expectedText: 'Loses money',
  },
  'row-swiped': {query: 'deals=3', runSteps: swipeFirstRow},
  'delete-confirmation': {
    query: 'deals=3',
    runSteps: startDeletion,
    expectedText: 'Delete “Alder Flats”?',
  },
  'duplicated-toast': {
    query: 'deals=2',
    showsToast: true,
    runSteps: app =>
      app.longPress(app.getDealRows().first(), app.getText('Added “')),
    expectedText: '3 of 3 free deals saved',
  },
  searchable: {query: 'plan=pro&deals=12', expectedLabel: 'Search deals'},
  'search-no-match': {
    query: 'plan=pro&deals=12',
    runSteps: app => app.fillFields({'Search deals': 'zeppelin'}),
    expectedText: 'No matching deals',
  },
  'sort-sheet': {
    query: 'plan=pro&deals=12',
    runSteps: app => app.pressButtons(/^Sort/),
    expectedText: 'Highest IRR',
  },
  'read-error': {
    prepareServices: ({keyValueStore}) => {
      keyValueStore.getItem = () =>
        Promise.reject(new Error('Injected read failure'));
    },
    expectedText: "Couldn't read your deals",
  },
  'unreadable-records': {
    storage: {deals: [buildDeal(), buildDeal({schemaVersion: 2})]},
    expectedText: "1 deal couldn't be opened",
  },
  damaged: {
    storage: {deals: 'not an array'},
    expectedText: 'Your saved deals were damaged',
  },
  extreme: {storage: {deals: EXTREME_DEALS}, expectedText: '2 of 3'},
  'extreme-delete-confirmation': {
    storage: {deals: [UNBROKEN_NAME_DEAL]},
    runSteps: startDeletion,
    expectedText: 'It will be removed',
  },
};
