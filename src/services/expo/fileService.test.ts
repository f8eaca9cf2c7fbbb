import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import { fileService } from './fileService';

// expo-file-system runs on the in-memory file system that it provides for jest-expo.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const sharing = jest.mocked(Sharing);

const STATEMENT_BYTES = Uint8Array.of(0xff, 0xfe, 0x44, 0x00);

function createPickerCopy() {
  const file = new File(Paths.cache, 'DocumentPicker', 'copy.csv');
  file.create({ intermediates: true, overwrite: true });
  file.write(STATEMENT_BYTES);
  return file;
}

function mockPickedFile(file) {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: 'statement.csv', lastModified: 0 }],
  });
  return file;
}

async function shareExportFile(fileName) {
  await fileService.shareExport(fileName, '{"schemaVersion":1}');
  return new File(sharing.shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  jest.clearAllMocks();
  sharing.isAvailableAsync.mockResolvedValue(true);
});

describe('pickFile', () => {
  it('offers every file type, and asks for a copy on Android only', async () => {
    mockPickedFile(createPickerCopy());

    await fileService.pickFile(100);

    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: '*/*',
      copyToCacheDirectory: Platform.OS === 'android',
    });
  });

  it('returns the original name and the undecoded bytes of a file at the size limit', async () => {
    mockPickedFile(createPickerCopy());

    expect(await fileService.pickFile(STATEMENT_BYTES.length)).toEqual({
      status: 'picked',
      fileName: 'statement.csv',
      bytes: STATEMENT_BYTES,
    });
  });

  it('reports a cancelled pick', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await fileService.pickFile(100)).toEqual({ status: 'cancelled' });
  });

  it('refuses a file over the size limit', async () => {
    mockPickedFile(createPickerCopy());

    expect(await fileService.pickFile(STATEMENT_BYTES.length - 1)).toEqual({ status: 'tooLarge' });
  });

  it.each([
    ['read', 100],
    ['refused', 1],
  ])('deletes the copy of a %s file', async (_outcome, maxSizeBytes) => {
    const copy = mockPickedFile(createPickerCopy());

    await fileService.pickFile(maxSizeBytes);

    expect(copy.exists).toBe(false);
  });

  it('rejects and deletes the copy when the read fails', async () => {
    const copy = mockPickedFile(createPickerCopy());
    jest.spyOn(File.prototype, 'bytes').mockRejectedValueOnce(new Error('Read failed'));

    await expect(fileService.pickFile(100)).rejects.toThrow('Read failed');
    expect(copy.exists).toBe(false);
  });

  it("never deletes the user's original", async () => {
    const original = mockPickedFile(new File('content://downloads/statement.csv'));
    original.create({ intermediates: true });

    await fileService.pickFile(100);

    expect(original.exists).toBe(true);
  });
});

describe('shareExport', () => {
  it('shares a JSON file that stays readable afterwards', async () => {
    const file = await shareExportFile('wagter.json');

    expect(file.name).toBe('wagter.json');
    expect(await file.text()).toBe('{"schemaVersion":1}');
  });

  it('reports that the share sheet opened', async () => {
    expect(await fileService.shareExport('wagter.json', '{}')).toBe('shared');
  });

  it('deletes the earlier export', async () => {
    const earlierFile = await shareExportFile('earlier.json');

    await shareExportFile('later.json');

    expect(earlierFile.exists).toBe(false);
  });

  it('keeps the file when sharing is unavailable', async () => {
    sharing.isAvailableAsync.mockResolvedValue(false);

    expect(await fileService.shareExport('unshared.json', '{}')).toBe('unavailable');
    expect(new File(Paths.cache, 'export', 'unshared.json').exists).toBe(true);
  });
});

it('deleteExport deletes the export', async () => {
  const file = await shareExportFile('wagter.json');

  await fileService.deleteExport();

  expect(file.exists).toBe(false);
});

describe('deleteCachedFiles', () => {
  it('deletes the export and a leftover picker copy', async () => {
    const files = [await shareExportFile('wagter.json'), createPickerCopy()];

    await fileService.deleteCachedFiles();

    expect(files.map((file) => file.exists)).toEqual([false, false]);
  });

  it('succeeds when nothing is cached', async () => {
    await fileService.deleteCachedFiles();

    await expect(fileService.deleteCachedFiles()).resolves.toBeUndefined();
  });
});
