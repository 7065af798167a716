import { moveFile, stat, unlink, type StatResultT } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick, type DocumentPickerResponse } from '@react-native-documents/picker';
import { phoneDocumentPicker } from '../phoneDocumentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/app/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { zip: 'public.zip-archive' },
}));

const SOURCE_URI = 'content://downloads/1';
const COPY_URI = 'file:///app/cache/temporary/pickedDocument/document';

function setPickedDocument(declaredSize: number | null, size: number): void {
  const document = { uri: SOURCE_URI, name: '../My #2.zip', size: declaredSize };
  jest.mocked(pick).mockResolvedValue([document as DocumentPickerResponse]);
  jest.mocked(stat).mockResolvedValue({ size } as StatResultT);
}

beforeEach(() => {
  jest.resetAllMocks();
  setPickedDocument(null, 42);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'success', sourceUri: SOURCE_URI, localUri: 'file:///app/cache/A%201/document' },
    ]);
});

it('returns the name, and the URI and size of a local copy', async () => {
  await expect(phoneDocumentPicker.pickDocument('zip')).resolves.toEqual({
    name: '../My #2.zip',
    size: 42,
    uri: COPY_URI,
  });
});

it('moves the copy out of the library’s directory, and deletes that', async () => {
  await phoneDocumentPicker.pickDocument('zip');
  expect(moveFile).toHaveBeenCalledWith('file:///app/cache/A 1/document', COPY_URI);
  expect(unlink).toHaveBeenCalledWith('file:///app/cache/A 1');
});

it('returns an empty file without asking the library to copy it', async () => {
  setPickedDocument(0, 0);
  await expect(phoneDocumentPicker.pickDocument('csv')).resolves.toMatchObject({ size: 0 });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

it('returns null when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });
  await expect(phoneDocumentPicker.pickDocument('zip')).resolves.toBeNull();
});

it('rejects when the picker fails', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'NULL_PRESENTER' });
  await expect(phoneDocumentPicker.pickDocument('zip')).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

it('rejects when the copy fails', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', sourceUri: SOURCE_URI, copyError: 'ENOSPC' }]);
  await expect(phoneDocumentPicker.pickDocument('zip')).rejects.toThrow('ENOSPC');
});
