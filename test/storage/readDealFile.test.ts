import {
  FileEncodingError,
  FileTooLargeError,
} from '../../src/services/fileErrors';
import {readDealFile} from '../../src/storage/readDealFile';
import versionOneFile from '../fixtures/deal-file-v1.json';

test('reads at most 5,000,000 bytes and parses them', async () => {
  const readText = jest.fn().mockResolvedValue(JSON.stringify(versionOneFile));

  const result = await readDealFile({name: null, readText});

  expect(readText).toHaveBeenCalledWith(5_000_000);
  expect(result).toEqual({ok: true, deals: versionOneFile.deals});
});

test.each([
  ['tooLarge', new FileTooLargeError()],
  ['notDealFile', new FileEncodingError()],
  ['unreadable', new Error('Permission denied')],
])('reports %s for %s', async (cause, error) => {
  const file = {name: null, readText: () => Promise.reject(error)};

  expect(await readDealFile(file)).toEqual({ok: false, error: {cause}});
});
