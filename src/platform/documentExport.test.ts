import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import Share from 'react-native-share';

import { deleteSharedPdfs, printHtml, sharePdf } from './documentExport';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const receipt = { html: '<p>Receipt</p>', fileName: '領収書_R100001-3' };

// jest-expo backs expo-file-system with an in-memory file system.
beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async options => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(`PDF of ${options?.html}`);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

function getSharedFile(): File {
  return new File(jest.mocked(Share.open).mock.lastCall![0].url!);
}

describe('sharePdf', () => {
  test('prints on A4 paper', async () => {
    await sharePdf(receipt);

    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ width: 595, height: 842 }),
    );
  });

  test('names the file after the document', async () => {
    await sharePdf(receipt);

    expect(getSharedFile().name).toBe('領収書_R100001-3.pdf');
  });

  test('keeps the file for the receiving app', async () => {
    await sharePdf(receipt);

    expect(await getSharedFile().text()).toBe('PDF of <p>Receipt</p>');
  });

  test('replaces an earlier file of the same document', async () => {
    await sharePdf(receipt);

    await sharePdf({ ...receipt, html: '<p>Void</p>' });

    expect(await getSharedFile().text()).toBe('PDF of <p>Void</p>');
  });

  test('does not treat cancellation as a failure', async () => {
    await sharePdf(receipt);

    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({ failOnCancel: false }),
    );
  });
});

describe('deleteSharedPdfs', () => {
  test('leaves no copy of a shared PDF in the cache', async () => {
    await sharePdf(receipt);

    await deleteSharedPdfs();

    expect(Paths.cache.list()).toEqual([]);
  });

  test('resolves when there is no shared PDF', async () => {
    await deleteSharedPdfs();

    await expect(deleteSharedPdfs()).resolves.toBeUndefined();
  });
});

describe('printHtml', () => {
  function rejectPrint(code: string) {
    jest
      .mocked(printAsync)
      .mockRejectedValue(Object.assign(new Error(code), { code }));
  }

  test('resolves when the user closes the dialog', async () => {
    rejectPrint('ERR_PRINT_INCOMPLETE');

    await expect(printHtml('<p>Contract</p>')).resolves.toBeUndefined();
  });

  test('rejects when the print job fails', async () => {
    rejectPrint('ERR_PRINTING_JOB_FAILED');

    await expect(printHtml('<p>Contract</p>')).rejects.toThrow(
      'ERR_PRINTING_JOB_FAILED',
    );
  });
});
