import {fireEventAsync, screen} from '@testing-library/react-native';
import {advanceTimers} from './renderApp';

export function getDealRow(name) {
  return screen.getByLabelText(new RegExp(`^${name}, levered IRR`));
}

/** The names of the rendered rows, from the top. */
export function getListedNames() {
  return screen
    .queryAllByLabelText(/, levered IRR /)
    .map(row => row.props.accessibilityLabel.split(', levered IRR')[0]);
}

export async function performRowAction(name, actionName) {
  await fireEventAsync(getDealRow(name), 'accessibilityAction', {
    nativeEvent: {actionName},
  });
  await advanceTimers();
}
