import { requireNativeModule } from 'expo';

import summary from '@test/fixtures/watch/summary.json';

import { nativeWatchLink as androidWatchLink } from './watch-link-native.android';
import { nativeWatchLink as iosWatchLink } from './watch-link-native.ios';

jest.mock('expo', () => {
  const { EventEmitter } = jest.requireActual('expo');
  const nativeModule = Object.assign(new EventEmitter(), {
    getStatus: jest.fn(),
    readInbox: jest.fn(),
    acknowledgeEntry: jest.fn(),
    sendSummary: jest.fn(),
    clearData: jest.fn(),
  });
  return { requireNativeModule: (name) => (name === 'WatchLink' ? nativeModule : undefined) };
});

describe('nativeWatchLink on iOS', () => {
  const nativeModule = requireNativeModule('WatchLink');

  it('returns the status of the native module', async () => {
    nativeModule.getStatus.mockResolvedValueOnce('app_not_installed');
    expect(await iosWatchLink.getStatus()).toBe('app_not_installed');
  });

  it('returns the inbox entries', async () => {
    const entries = [{ id: 'entry-id', json: '{}' }];
    nativeModule.readInbox.mockResolvedValueOnce(entries);
    expect(await iosWatchLink.readInbox()).toEqual(entries);
  });

  it('acknowledges an entry by id', async () => {
    await iosWatchLink.acknowledgeEntry('entry-id');
    expect(nativeModule.acknowledgeEntry).toHaveBeenCalledWith('entry-id');
  });

  it('sends the summary as JSON', async () => {
    await iosWatchLink.sendSummary(summary);
    expect(JSON.parse(nativeModule.sendSummary.mock.lastCall[0])).toEqual(summary);
  });

  it('rejects when the native module fails to clear its files', async () => {
    nativeModule.clearData.mockRejectedValueOnce(new Error('Write failed'));
    await expect(iosWatchLink.clearData()).rejects.toThrow('Write failed');
  });

  it('calls the listener on each change until it unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = iosWatchLink.subscribe(listener);
    nativeModule.emit('onChange');
    unsubscribe();
    nativeModule.emit('onChange');
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('nativeWatchLink on Android', () => {
  it('reports unsupported', async () => {
    expect(await androidWatchLink.getStatus()).toBe('unsupported');
  });

  it('has an empty inbox', async () => {
    expect(await androidWatchLink.readInbox()).toEqual([]);
  });

  it('resolves every write', async () => {
    await expect(androidWatchLink.sendSummary(summary)).resolves.toBeUndefined();
    await expect(androidWatchLink.acknowledgeEntry('entry-id')).resolves.toBeUndefined();
    await expect(androidWatchLink.clearData()).resolves.toBeUndefined();
  });

  it('returns an unsubscribe function', () => {
    expect(androidWatchLink.subscribe(jest.fn())).not.toThrow();
  });
});
