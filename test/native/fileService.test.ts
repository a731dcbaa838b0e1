import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {createFileService} from '../../src/native/fileService';
import {setPlatform} from './support/setPlatform';

jest.mock('@react-native-documents/picker', () => ({errorCodes: {}}));
jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const files = createFileService('#FFFFFF');
const dealFile = {baseName: 'Résidence 東京', text: '{"name":"é東🏢"}'};
const jsonUrl = `data:application/json;base64,${Buffer.from(dealFile.text).toString('base64')}`;
const pdfUrl = 'data:application/pdf;base64,JVBERg==';
const report = {
  baseName: 'Harbor Row',
  html: '<p>Returns</p>',
  onRendered() {},
};

beforeEach(() => {
  Share.open.mockReset().mockResolvedValue({success: true});
  generatePDF.mockReset().mockResolvedValue({base64: 'JVBERg=='});
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('shareDealFile', () => {
  test.each([
    ['ios', '18.0', {url: jsonUrl, filename: 'Résidence 東京.json'}],
    [
      'android',
      29,
      {url: jsonUrl, filename: 'Résidence 東京', useInternalStorage: true},
    ],
    [
      'android',
      28,
      {
        urls: [jsonUrl],
        filenames: ['Résidence 東京.json'],
        useInternalStorage: true,
      },
    ],
  ])(
    'shares UTF-8 text under its name on %s %s',
    async (os, version, expected) => {
      setPlatform(os, version);

      await files.shareDealFile(dealFile);

      expect(Share.open.mock.calls).toStrictEqual([
        [{...expected, type: 'application/json', failOnCancel: false}],
      ]);
    },
  );

  test('resolves when the user cancels', async () => {
    Share.open.mockResolvedValue({success: false, dismissedAction: true});

    await expect(files.shareDealFile(dealFile)).resolves.toBeUndefined();
  });

  test('rejects when the file cannot be written', async () => {
    Share.open.mockRejectedValue(new Error('ENOSPC'));

    await expect(files.shareDealFile(dealFile)).rejects.toThrow('ENOSPC');
  });
});

describe('sharePdf', () => {
  test.each([
    ['ios', {padding: 36, bgColor: '#FFFFFF'}],
    ['android', {}],
  ])('renders base64 with the page options of %s', async (os, expected) => {
    setPlatform(os);

    await files.sharePdf(report);

    expect(generatePDF.mock.calls).toStrictEqual([
      [{html: report.html, fileName: 'report', base64: true, ...expected}],
    ]);
  });

  test.each([
    ['ios', '18.0', {filename: 'Harbor Row.pdf'}],
    ['android', 36, {filename: 'Harbor Row', useInternalStorage: true}],
    ['android', 24, {filename: 'Harbor Row', useInternalStorage: true}],
  ])(
    'shares the PDF under its name on %s %s',
    async (os, version, expected) => {
      setPlatform(os, version);

      await files.sharePdf(report);

      expect(Share.open.mock.calls).toStrictEqual([
        [
          {
            ...expected,
            url: pdfUrl,
            type: 'application/pdf',
            failOnCancel: false,
          },
        ],
      ]);
    },
  );

  test('calls onRendered before the share sheet opens', async () => {
    const onRendered = jest.fn();

    await files.sharePdf({...report, onRendered});

    expect(onRendered.mock.invocationCallOrder[0]).toBeLessThan(
      Share.open.mock.invocationCallOrder[0],
    );
  });

  test('shares nothing when the rendered PDF is empty', async () => {
    generatePDF.mockResolvedValue({base64: ''});

    await expect(files.sharePdf(report)).rejects.toThrow('empty base64');
    expect(Share.open).not.toHaveBeenCalled();
  });

  test('rejects a second call while the first is rendering', async () => {
    const firstCall = files.sharePdf(report);

    await expect(files.sharePdf(report)).rejects.toThrow(
      'another call is pending',
    );
    await firstCall;
    expect(generatePDF).toHaveBeenCalledTimes(1);
  });

  test('rejects when rendering never settles', async () => {
    jest.useFakeTimers();
    generatePDF.mockReturnValue(new Promise(() => {}));

    const sharing = files.sharePdf(report);
    jest.advanceTimersByTime(30_000);

    await expect(sharing).rejects.toThrow('exceeded 30000 ms');
  });

  test('renders again after a failure', async () => {
    generatePDF.mockRejectedValueOnce(new Error('PDF_WRITE_FAILED'));
    await expect(files.sharePdf(report)).rejects.toThrow('PDF_WRITE_FAILED');

    await expect(files.sharePdf(report)).resolves.toBeUndefined();
  });
});
