import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import type { FilePickResult, FileService } from '../types';

const EXPORT_DIRECTORY_NAME = 'export';

/** Where expo-document-picker puts its copies on Android. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export const fileService: FileService = { pickFile, shareExport, deleteExport, deleteCachedFiles };

async function pickFile(maxSizeBytes: number): Promise<FilePickResult> {
  const { assets } = await DocumentPicker.getDocumentAsync({
    // Android providers label CSV files inconsistently, so `text/csv` would disable real ones.
    type: '*/*',
    // The iOS picker already returns a copy in the app's temporary directory.
    copyToCacheDirectory: Platform.OS === 'android',
  });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const file = new File(asset.uri);
  try {
    if (file.size > maxSizeBytes) return { status: 'tooLarge' };
    return { status: 'picked', fileName: asset.name, bytes: await file.bytes() };
  } finally {
    // A `content://` URI is the user's original.
    if (asset.uri.startsWith('file://') && file.exists) file.delete();
  }
}

/** The file outlives this call, because Android reads it after `shareAsync` resolves. */
async function shareExport(fileName: string, jsonText: string): Promise<'shared' | 'unavailable'> {
  await deleteExport();
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true });
  file.write(jsonText);

  if (!(await Sharing.isAvailableAsync())) return 'unavailable';
  await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  return 'shared';
}

async function deleteExport(): Promise<void> {
  deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
}

async function deleteCachedFiles(): Promise<void> {
  deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
  deleteCacheDirectory(PICKER_DIRECTORY_NAME);
}

function deleteCacheDirectory(directoryName: string): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
}
