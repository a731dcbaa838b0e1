import {Linking} from 'react-native';
import {createOpenedFileSubscriber} from '../../src/native/openedFiles';
import {stubFetch} from './support/stubFetch';

const LAUNCH_URL = 'file:///tmp/1/Harbor%20Row.json';

/** Stubs Linking. `subscribe` resolves, after the initial URL is handled, the files reported so far. */
function setUpLinking(initialUrl) {
  const urlListeners = new Set();
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  Linking.addEventListener.mockImplementation((_type, urlListener) => {
    urlListeners.add(urlListener);
    return {remove: () => urlListeners.delete(urlListener)};
  });
  const subscribeToOpenedFiles = createOpenedFileSubscriber();

  return {
    subscribeToOpenedFiles,
    emitUrl: url => urlListeners.forEach(urlListener => urlListener({url})),
    async subscribe() {
      const files = [];
      const unsubscribe = subscribeToOpenedFiles(file => files.push(file));
      await Linking.getInitialURL();
      return {files, unsubscribe};
    },
  };
}

afterEach(() => jest.restoreAllMocks());

test('reports the file that launched the app under its decoded name', async () => {
  const {files} = await setUpLinking(LAUNCH_URL).subscribe();

  expect(files).toMatchObject([{name: 'Harbor Row.json'}]);
});

test('reports the launch file only to the first subscriber', async () => {
  const {subscribe} = setUpLinking(LAUNCH_URL);
  (await subscribe()).unsubscribe();

  expect((await subscribe()).files).toEqual([]);
});

test('keeps the launch file when a subscriber leaves before it resolves', async () => {
  const {subscribe, subscribeToOpenedFiles} = setUpLinking(LAUNCH_URL);
  const unsubscribe = subscribeToOpenedFiles(jest.fn());
  unsubscribe();

  expect((await subscribe()).files).toHaveLength(1);
});

test('reports a content URI each time it is opened, without a name', async () => {
  const {subscribe, emitUrl} = setUpLinking(null);
  const {files} = await subscribe();

  emitUrl('content://mail/attachments/7');
  emitUrl('content://mail/attachments/7');

  expect(files).toMatchObject([{name: null}, {name: null}]);
});

test('reads an opened file from its URI', async () => {
  const fetchSpy = stubFetch('{}');
  const {files} = await setUpLinking(LAUNCH_URL).subscribe();

  expect(await files[0].readText(2)).toBe('{}');
  expect(fetchSpy).toHaveBeenCalledWith(LAUNCH_URL);
});

test('ignores a URL that is not a local file', async () => {
  const {files} = await setUpLinking(
    'https://example.invalid/deal.json',
  ).subscribe();

  expect(files).toEqual([]);
});

test('reports nothing after unsubscribing', async () => {
  const {subscribe, emitUrl} = setUpLinking(null);
  const {files, unsubscribe} = await subscribe();

  unsubscribe();
  emitUrl(LAUNCH_URL);

  expect(files).toEqual([]);
});
