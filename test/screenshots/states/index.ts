import {APP_STATES} from './app';
import {COMPARE_STATES} from './compare';
import {COMPS_STATES} from './comps';
import {DEALS_STATES} from './deals';
import {EDITOR_STATES} from './editor';
import {IMPORT_STATES} from './import';
import {PAYWALL_STATES} from './paywall';
import {RESULTS_STATES} from './results';
import type {ScreenStates} from './screenState';
import {SETTINGS_STATES} from './settings';

const STATES_BY_SCREEN = {
  deals: DEALS_STATES,
  editor: EDITOR_STATES,
  results: RESULTS_STATES,
  compare: COMPARE_STATES,
  comps: COMPS_STATES,
  import: IMPORT_STATES,
  paywall: PAYWALL_STATES,
  settings: SETTINGS_STATES,
  app: APP_STATES,
};

/** Every state, under the id `<screen>-<state>`. */
export const SCREEN_STATES: ScreenStates = Object.fromEntries(
  Object.entries(STATES_BY_SCREEN).flatMap(([screenName, states]) =>
    Object.entries(states).map(([stateName, state]) => [
      `${screenName}-${stateName}`,
      state,
    ]),
  ),
);
