import type { Files } from '@/services/files';

/** A download stands in for the share sheet, and a file input for the picker. */
export const browserFiles: Files = {
  async shareFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                sizeBytes: file.size,
                readText: () => file.text(),
                releaseCopy() {},
              }
            : null,
        );
      });
      input.click();
    }),

  deleteExports() {},
};
