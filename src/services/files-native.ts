import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Files, OutgoingFile } from './files';

const UNIFORM_TYPE_IDS: Record<OutgoingFile['mimeType'], string> = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
};

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function deleteExports(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

export const nativeFiles: Files = {
  async shareFile({ name, mimeType, text }) {
    const file = new File(getExportDirectory(), name);
    try {
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDS[mimeType] });
    } finally {
      deleteExports();
    }
  },

  async pickFile() {
    const { result: file } = await File.pickFileAsync();
    if (!file) return null;
    return {
      sizeBytes: file.size,
      readText: () => file.text(),
      releaseCopy() {
        // iOS hands over a copy. Android hands over the user's original.
        if (Platform.OS === 'ios') file.delete();
      },
    };
  },

  deleteExports,
};
