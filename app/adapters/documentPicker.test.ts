import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

import { documentPicker } from './documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  stat: async () => ({ size: 2048 }),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { allFiles: '*/*', zip: 'application/zip' },
  isErrorWithCode: (error: Error) => 'code' in error,
  keepLocalCopy: jest.fn(async () => [
    { status: 'success', localUri: 'file:///App%20Cache/1/spreadsheet' },
  ]),
  pick: jest.fn(async () => [
    { uri: 'content://downloads/7', name: 'My things.csv', size: null },
  ]),
  saveDocuments: jest.fn(async () => [{ error: null }]),
}));

const CANCELLATION = Object.assign(new Error('user canceled'), {
  code: 'OPERATION_CANCELED',
});

describe('pickDocument', () => {
  it('describes the local copy of a content URI', async () => {
    expect(await documentPicker.pickDocument('spreadsheet')).toEqual({
      path: '/App Cache/1/spreadsheet',
      fileName: 'My things.csv',
      byteCount: 2048,
    });
  });

  it('returns null when cancelled', async () => {
    jest.mocked(pick).mockRejectedValueOnce(CANCELLATION);

    expect(await documentPicker.pickDocument('backup')).toBeNull();
  });

  it('rejects when the picker fails', async () => {
    jest
      .mocked(pick)
      .mockRejectedValueOnce(
        Object.assign(new Error('No activity'), { code: 'NULL_PRESENTER' }),
      );

    await expect(documentPicker.pickDocument('backup')).rejects.toThrow(
      'No activity',
    );
  });

  it('rejects when the copy fails', async () => {
    jest.mocked(keepLocalCopy).mockResolvedValueOnce([
      {
        status: 'error',
        sourceUri: 'content://downloads/7',
        copyError: 'ENOSPC',
      },
    ]);

    await expect(documentPicker.pickDocument('backup')).rejects.toThrow(
      'ENOSPC',
    );
  });
});

describe('saveDocument', () => {
  const saveBackup = () =>
    documentPicker.saveDocument('/cache/My backup.zip', 'application/zip');

  it('saves a copy under the name of the file', async () => {
    expect(await saveBackup()).toBe('saved');
    expect(saveDocuments).toHaveBeenLastCalledWith({
      sourceUris: ['file:///cache/My%20backup.zip'],
      fileName: 'My backup.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  it('reports a cancelled dialog', async () => {
    jest.mocked(saveDocuments).mockRejectedValueOnce(CANCELLATION);

    expect(await saveBackup()).toBe('cancelled');
  });

  it('rejects when the result holds a write error', async () => {
    jest
      .mocked(saveDocuments)
      .mockResolvedValueOnce([
        { uri: 'content://drive/1', name: null, error: 'No data was copied' },
      ]);

    await expect(saveBackup()).rejects.toThrow('No data was copied');
  });
});
