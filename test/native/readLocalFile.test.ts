import {readLocalFile} from '../../src/native/readLocalFile';
import {
  FileEncodingError,
  FileTooLargeError,
} from '../../src/services/fileErrors';
import {stubFetch} from './support/stubFetch';

afterEach(() => jest.restoreAllMocks());

test.each(['file:///tmp/deal.json', 'content://downloads/7'])(
  'reads %s up to the byte limit',
  async uri => {
    stubFetch('東京');

    expect(await readLocalFile(uri, 6)).toBe('東京');
  },
);

test('counts bytes, not characters, against the limit', async () => {
  stubFetch('東京');

  await expect(readLocalFile('file:///deal.json', 5)).rejects.toThrow(
    FileTooLargeError,
  );
});

test('reports the non-string that iOS resolves for invalid UTF-8', async () => {
  stubFetch('');
  jest.spyOn(Response.prototype, 'text').mockResolvedValue(undefined);

  await expect(readLocalFile('file:///deal.json', 9)).rejects.toThrow(
    FileEncodingError,
  );
});

test.each([
  'https://example.invalid/file://deal.json',
  'data:,{}',
  '/deal.json',
])('never fetches %s', async uri => {
  const fetchSpy = stubFetch('{}');

  await expect(readLocalFile(uri, 9)).rejects.toThrow('file or content scheme');
  expect(fetchSpy).not.toHaveBeenCalled();
});
