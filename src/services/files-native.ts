import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Files, OutgoingFile } from './files';

const UNIFORM_TYPE_IDS: Record<OutgoingFile['mimeType'], string> = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
};

/** Android's chooser returns before a target that works in the background has read the file. */
const ANDROID_DELETE_DELAY_MS = 120_000;

let deleteTimer: ReturnType<typeof setTimeout> | undefined;

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function deleteExports(): void {
  clearTimeout(deleteTimer);
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

export const nativeFiles: Files = {
  async shareFile({ name, mimeType, text }) {
    clearTimeout(deleteTimer);
    const file = new File(getExportDirectory(), name);
    try {
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDS[mimeType] });
    } catch (error) {
      deleteExports();
      throw error;
    }
    if (Platform.OS === 'android') deleteTimer = setTimeout(deleteExports, ANDROID_DELETE_DELAY_MS);
    else deleteExports();
  },

  async pickFile() {
    const { result: file } = await File.pickFileAsync();
    if (!file) return null;
    return {
      sizeBytes: file.size,
      readText: () => file.text(),
      releaseCopy() {
        // iOS hands over a copy. Android hands over the user's original.
        if (Platform.OS === 'ios' && file.exists) file.delete();
      },
    };
  },

  deleteExports,
};
