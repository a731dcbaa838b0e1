import type {ScreenStates} from './screenState';

/** The launch screen is native, so the preview cannot show it. */
export const APP_STATES: ScreenStates = {
  'error-boundary': {
    // The editor calls `createId` during its first render.
    prepareServices: services => {
      services.createId = () => {
        throw new Error('Injected render failure');
      };
    },
    runSteps: app => app.pressButtons('New deal'),
    expectedText: 'Something went wrong',
  },
};
