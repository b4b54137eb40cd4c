import type { IsoDate } from '@/domain/dates';
import type { ReadingKind, ReadingsByKind } from '@/domain/health-readings';
import type { HealthStoreName } from '@/domain/models';
import type { HealthAccessResult, HealthStore } from '@/services/health-store';

export interface FakeHealthState {
  name: HealthStoreName;
  accessResult: HealthAccessResult;
  /** How reads of each kind fail. A kind that is absent succeeds. */
  readFailures: Partial<Record<ReadingKind, 'reject' | 'timeout'>>;
  readings: ReadingsByKind;
  otherAppPeriodStarts: IsoDate[];
  ownPeriodStarts: IsoDate[];
}

export interface FakeHealthStore extends HealthStore {
  state: FakeHealthState;
}

export function createFakeHealthState(overrides: Partial<FakeHealthState> = {}): FakeHealthState {
  return {
    name: 'healthkit',
    accessResult: 'granted',
    readFailures: {},
    readings: { hrv: [], temperature: [], sleep: [] },
    otherAppPeriodStarts: [],
    ownPeriodStarts: [],
    ...overrides,
  };
}

export function createFakeHealthStore(): FakeHealthStore {
  const store: FakeHealthStore = {
    state: createFakeHealthState(),
    get name() {
      return store.state.name;
    },
    requestAccess: async () => store.state.accessResult,
    async readSamples(kind, fromMs, toMs) {
      const { readFailures, readings } = store.state;
      if (readFailures[kind] === 'reject') {
        throw new Error(`Fake health store rejected kind ${kind}`);
      }
      if (readFailures[kind] === 'timeout') return new Promise(() => {});
      const matches = readings[kind].filter(
        ({ startMs, endMs }) => endMs >= fromMs && startMs < toMs,
      );
      return matches as ReadingsByKind[typeof kind];
    },
    readPeriodStarts: async () => store.state.otherAppPeriodStarts,
    async writePeriodStart(date) {
      store.state.ownPeriodStarts = [...new Set([...store.state.ownPeriodStarts, date])].sort();
    },
    async deletePeriodStart(date) {
      store.state.ownPeriodStarts = store.state.ownPeriodStarts.filter((start) => start !== date);
    },
    openSettings: async () => {},
  };
  return store;
}
