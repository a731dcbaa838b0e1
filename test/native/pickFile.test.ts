import {stubFetch} from './support/stubFetch';

const nativePicker = {pick: jest.fn(), isKnownType: jest.fn()};
const pickedFile = {
  uri: 'content://downloads/7',
  name: 'deal.json',
  size: 2,
  error: null,
};

/** Loads the real picker package for `os`; it selects its file types on import. */
function loadPickFile(os) {
  jest.resetModules();
  jest.doMock('react-native', () => ({
    Platform: {OS: os, select: options => options[os] ?? options.default},
    TurboModuleRegistry: {getEnforcing: () => nativePicker},
  }));
  return jest.requireActual('../../src/native/pickFile').pickFile;
}

beforeEach(() => {
  nativePicker.pick.mockReset().mockResolvedValue([{...pickedFile}]);
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', ['public.json', 'public.plain-text']],
  ['android', ['*/*']],
])('imports one file of the types for %s', async (os, type) => {
  await loadPickFile(os)();

  expect(nativePicker.pick.mock.calls).toEqual([
    [
      {
        type,
        mode: 'import',
        allowMultiSelection: false,
        allowVirtualFiles: false,
      },
    ],
  ]);
});

test('gives the name and the text of the picked file', async () => {
  const fetchSpy = stubFetch('{}');

  const file = await loadPickFile('android')();

  expect([file.name, await file.readText(2)]).toEqual(['deal.json', '{}']);
  expect(fetchSpy).toHaveBeenCalledWith('content://downloads/7');
});

test('reads a file whose metadata is unavailable', async () => {
  stubFetch('{}');
  nativePicker.pick.mockResolvedValue([
    {...pickedFile, name: null, size: null, error: 'No metadata'},
  ]);

  const file = await loadPickFile('android')();

  expect(await file.readText(2)).toBe('{}');
});

test('rejects an oversized file without loading it', async () => {
  const fetchSpy = stubFetch('{}');

  const file = await loadPickFile('android')();

  await expect(file.readText(1)).rejects.toMatchObject({
    name: 'FileTooLargeError',
  });
  expect(fetchSpy).not.toHaveBeenCalled();
});

test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
  'resolves null for the code %s',
  async code => {
    nativePicker.pick.mockRejectedValue({code});

    expect(await loadPickFile('ios')()).toBeNull();
  },
);

test('rejects when the picker cannot open', async () => {
  nativePicker.pick.mockRejectedValue({code: 'NULL_PRESENTER'});

  await expect(loadPickFile('ios')()).rejects.toEqual({code: 'NULL_PRESENTER'});
});
