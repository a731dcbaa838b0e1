import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {
  getField,
  openNewEditor,
  openSavedEditor,
} from '../../support/editorActions';
import {advanceTimers, fillFields, pressButton} from '../../support/renderApp';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

async function pressAndroidBack() {
  const [, onBackPress] = addBackListener.mock.lastCall;
  await act(async () => onBackPress({}));
  await advanceTimers();
}

/** iOS cancels the swipe of a guarded screen, and then reports it. */
async function swipeBack() {
  await fireEventAsync(getField('Units'), 'nativeDismissCancelled', {
    nativeEvent: {dismissCount: 1},
  });
  await advanceTimers();
}

test.each([
  ['the iOS swipe', swipeBack],
  ['Cancel', () => pressButton('Cancel')],
  ['the Android back button', pressAndroidBack],
])(
  'leaving by %s asks before it discards changes',
  async (_title, leaveEditor) => {
    await openNewEditor({Units: '50'});

    await leaveEditor();
    await pressButton('Keep editing');
    expect(getField('Units')).toHaveDisplayValue('50');

    await leaveEditor();
    await pressButton('Discard');
    expect(screen.getByText('No deals yet')).toBeOnTheScreen();
  },
);

test('leaving does not ask after a change has been reverted', async () => {
  await openSavedEditor();
  await fillFields({Units: '97'});
  await fillFields({Units: '96'});

  await pressButton('Cancel');

  expect(screen.getByRole('button', {name: 'Export file'})).toBeOnTheScreen();
});
