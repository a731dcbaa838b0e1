import {fireEventAsync, screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {
  getField,
  openNewEditor,
  openSavedEditor,
  REQUIRED_TEXTS,
} from '../../support/editorActions';
import {advanceTimers} from '../../support/renderApp';

/** Each render of a field gives its `TextInput` a new props object. */
function getInputProps() {
  return screen.UNSAFE_getAllByType(TextInput).map(input => input.props);
}

/** The labels of the fields that one keystroke renders, up to the recalculation. */
async function listRenderedFields(label, text) {
  await fireEventAsync(getField(label), 'focus');
  await advanceTimers();
  const previousProps = getInputProps();

  await fireEventAsync.changeText(getField(label), text);
  await advanceTimers();

  return getInputProps()
    .filter(props => !previousProps.includes(props))
    .map(props => props['aria-label']);
}

test.each([
  ['Purchase price', '1670000'],
  ['Vacancy', '6'],
  ['LTV', '655'],
  ['Deal name', 'Alder Flat'],
  ['Notes', 'R'],
])('a keystroke in %s renders no other field', async (label, text) => {
  await openSavedEditor();

  expect(await listRenderedFields(label, text)).toEqual([label]);
});

test('a keystroke also renders the estimate that it changes', async () => {
  await openNewEditor(REQUIRED_TEXTS);

  expect(await listRenderedFields('Purchase price', '9000000')).toEqual([
    'Purchase price',
    'Exit cap rate',
  ]);
});
