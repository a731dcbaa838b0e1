import 'react-native-gesture-handler/jestSetup';
import {setUpTests} from 'react-native-reanimated';

setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Any console error or warning fails the test that logged it.
let consoleSpies;

beforeEach(() => {
  consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
});

afterEach(() => {
  const loggedArguments = consoleSpies.flatMap(spy => spy.mock.calls);
  consoleSpies.forEach(spy => spy.mockRestore());
  expect(loggedArguments).toEqual([]);
});
