import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { nativeFiles } from './files-native';

const mockCachedFiles = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: class {
    get exists() {
      return mockCachedFiles.size > 0;
    }
    delete() {
      mockCachedFiles.clear();
    }
  },
  File: class {
    static pickFileAsync = jest.fn();
    constructor(_directory, name) {
      this.uri = name;
    }
    create() {}
    write(text) {
      mockCachedFiles.set(this.uri, text);
    }
  },
}));
jest.useFakeTimers();

const csvFile = { name: 'export.csv', mimeType: 'text/csv', text: 'date' };

afterEach(() => {
  nativeFiles.deleteExports();
  jest.restoreAllMocks();
});

describe('shareFile', () => {
  it('deletes the file when the share sheet closes on iOS', async () => {
    let sharedText;
    shareAsync.mockImplementationOnce(async (uri) => (sharedText = mockCachedFiles.get(uri)));
    await nativeFiles.shareFile(csvFile);
    expect([sharedText, mockCachedFiles.size]).toEqual(['date', 0]);
  });

  it('keeps the file for 2 minutes after the chooser closes on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await nativeFiles.shareFile(csvFile);
    jest.advanceTimersByTime(119_999);
    expect(mockCachedFiles.size).toBe(1);
    jest.advanceTimersByTime(1);
    expect(mockCachedFiles.size).toBe(0);
  });

  it("does not delete a second file on the first one's timer", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await nativeFiles.shareFile(csvFile);
    jest.advanceTimersByTime(100_000);
    await nativeFiles.shareFile({ ...csvFile, name: 'second.csv' });
    jest.advanceTimersByTime(100_000);
    expect(mockCachedFiles.has('second.csv')).toBe(true);
  });

  it('deletes the file when sharing fails', async () => {
    shareAsync.mockRejectedValueOnce(new Error('Sharing failed'));
    await expect(nativeFiles.shareFile(csvFile)).rejects.toThrow('Sharing failed');
    expect(mockCachedFiles.size).toBe(0);
  });
});

describe('pickFile', () => {
  it('resolves to null when it is cancelled', async () => {
    File.pickFileAsync.mockResolvedValue({ result: null, canceled: true });
    expect(await nativeFiles.pickFile()).toBeNull();
  });

  it.each([
    ['deletes the copy on iOS', 'ios', 1],
    ['keeps the original on Android', 'android', 0],
  ])('%s', async (_name, platform, expectedDeleteCount) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const result = { size: 4, exists: true, delete: jest.fn() };
    File.pickFileAsync.mockResolvedValue({ result, canceled: false });
    (await nativeFiles.pickFile()).releaseCopy();
    expect(result.delete).toHaveBeenCalledTimes(expectedDeleteCount);
  });
});
