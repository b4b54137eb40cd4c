import { buildHistory } from '@test/builders';
import {
  createSeededServices,
  flushPromises,
  launchStore,
  suspendNextCall,
} from '@test/test-store';

import { deleteDayEntry, saveDayEntry } from './day-entries';
import { answerHistoryOffer } from './health-periods';
import { disableHealthSync, enableHealthSync } from './health-settings';
import { launchApp, resumeApp } from './lifecycle';
import { quarantineUnreadableKeys } from './recovery';
import { selectHistory } from './selectors';

let services;
let store;

const getOwnStarts = () => services.healthStore.state.ownPeriodStarts;
const saveStart = (date) => saveDayEntry(date, { isPeriodStart: true });

async function runThunk(thunk) {
  await store.dispatch(thunk);
  await flushPromises();
}

beforeEach(async () => {
  services = await createSeededServices({}, { isHealthSyncEnabled: true });
});

describe('period export', () => {
  it('writes each start once across launches and syncs', async () => {
    const writePeriodStart = jest.spyOn(services.healthStore, 'writePeriodStart');
    store = await launchStore(services);
    await runThunk(resumeApp());
    await launchStore(services);
    expect(writePeriodStart.mock.calls).toEqual([['2027-01-01']]);
  });

  it('skips a start that another app has recorded', async () => {
    services.healthStore.state.otherAppPeriodStarts = ['2026-12-30'];
    await launchStore(services);
    expect(getOwnStarts()).toEqual([]);
  });

  it("writes nothing while the other apps' starts cannot be read", async () => {
    jest.spyOn(services.healthStore, 'readPeriodStarts').mockRejectedValue(new Error('Locked'));
    await launchStore(services);
    expect(getOwnStarts()).toEqual([]);
  });

  it('skips a start older than two years', async () => {
    services = await createSeededServices(
      { history: buildHistory('2027-01-01', [800]) },
      { isHealthSyncEnabled: true },
    );
    await launchStore(services);
    expect(getOwnStarts()).toEqual(['2027-01-01']);
  });

  describe('after the launch', () => {
    beforeEach(async () => {
      store = await launchStore(services);
    });

    it('moves the record with the start', async () => {
      await runThunk(saveStart('2027-01-03'));
      expect(getOwnStarts()).toEqual(['2027-01-03']);
    });

    it('deletes the record with the start', async () => {
      await runThunk(deleteDayEntry('2027-01-01'));
      expect(getOwnStarts()).toEqual([]);
    });

    it('does not write an expected start', async () => {
      await runThunk(saveStart('2027-01-28'));
      expect(getOwnStarts()).toEqual(['2027-01-01']);
    });

    it('changes nothing while sync is off', async () => {
      await runThunk(disableHealthSync());
      await runThunk(saveStart('2027-01-03'));
      expect(getOwnStarts()).toEqual(['2027-01-01']);
    });

    it('applies the earlier changes when sync is turned on', async () => {
      await runThunk(disableHealthSync());
      await runThunk(saveStart('2027-01-03'));
      await runThunk(enableHealthSync());
      expect(getOwnStarts()).toEqual(['2027-01-03']);
    });

    it('retries a failed write on the next sync', async () => {
      jest
        .spyOn(services.healthStore, 'writePeriodStart')
        .mockRejectedValueOnce(new Error('Locked'));
      await runThunk(saveStart('2027-01-10'));
      await runThunk(resumeApp());
      expect(getOwnStarts()).toEqual(['2027-01-01', '2027-01-10']);
    });

    it('removes a start that is deleted while it is being written', async () => {
      const resumeWrite = suspendNextCall(services.healthStore, 'writePeriodStart');
      await runThunk(saveStart('2027-01-10'));
      await runThunk(deleteDayEntry('2027-01-10'));
      resumeWrite();
      await flushPromises();
      expect(getOwnStarts()).toEqual(['2027-01-01']);
    });

    it.each([
      ['is unreadable', launchApp],
      ['is quarantined', quarantineUnreadableKeys],
    ])('keeps the records when the history %s', async (_name, createThunk) => {
      services.storage.values.set('cycles', '{');
      await runThunk(createThunk());
      expect(getOwnStarts()).toEqual(['2027-01-01']);
    });
  });
});

describe('the history offer', () => {
  const getOffer = () => store.getState().runtime.offeredPeriodStarts;
  const getStarts = () => selectHistory(store.getState()).cycles.map((cycle) => cycle.startDate);

  beforeEach(async () => {
    services.healthStore.state.otherAppPeriodStarts = ['2026-11-05', '2026-12-03', '2026-12-31'];
    store = await launchStore(services);
  });

  it('lists the starts that the history lacks', () => {
    expect(getOffer()).toEqual(['2026-11-05', '2026-12-03']);
  });

  it('adds the starts when it is accepted', async () => {
    await runThunk(answerHistoryOffer(true));
    expect(getStarts()).toEqual(['2026-11-05', '2026-12-03', '2027-01-01']);
  });

  it('does not write imported starts back', async () => {
    services.healthStore.state.otherAppPeriodStarts = [];
    await runThunk(answerHistoryOffer(true));
    expect(getOwnStarts()).toEqual([]);
  });

  it('adds nothing when it is declined', async () => {
    await runThunk(answerHistoryOffer(false));
    expect(getStarts()).toEqual(['2027-01-01']);
  });

  it('is not repeated once it is answered', async () => {
    await runThunk(answerHistoryOffer(false));
    store = await launchStore(services);
    expect(getOffer()).toEqual([]);
  });

  it('stays unanswered after a failed read', async () => {
    const read = jest
      .spyOn(services.healthStore, 'readPeriodStarts')
      .mockRejectedValue(new Error('Locked'));
    store = await launchStore(services);
    read.mockRestore();
    await runThunk(resumeApp());
    expect(getOffer()).toHaveLength(2);
  });
});
