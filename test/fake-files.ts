import type { Files, OutgoingFile, PickedFile } from '@/services/files';

export interface FakeFiles extends Files {
  sharedFiles: OutgoingFile[];
  /** What the picker returns. Null stands for cancelling. */
  pickedFile: PickedFile | null;
  deleteExportsCount: number;
}

export function buildPickedFile(text: string, overrides: Partial<PickedFile> = {}): PickedFile {
  return { sizeBytes: text.length, readText: async () => text, releaseCopy() {}, ...overrides };
}

export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    sharedFiles: [],
    pickedFile: null,
    deleteExportsCount: 0,
    async shareFile(file) {
      files.sharedFiles.push(file);
    },
    pickFile: async () => files.pickedFile,
    deleteExports() {
      files.deleteExportsCount += 1;
    },
  };
  return files;
}
