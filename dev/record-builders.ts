import { createCycle } from '@/domain/cycle-edits';
import { addDays, type IsoDate } from '@/domain/dates';
import { mergeDayLog } from '@/domain/day-logs';
import { EMPTY_HISTORY } from '@/domain/defaults';
import type {
  BiometricSample,
  CycleHistory,
  DayLog,
  DayLogFields,
  SampleKind,
} from '@/domain/models';
import { getSampleId } from '@/domain/sample-id';

/** `lengths` are the completed cycles before `latestStart`, oldest first. */
export function buildHistory(latestStart: IsoDate, lengths: number[] = []): CycleHistory {
  const cycles = [createCycle(latestStart)];
  let startDate = latestStart;
  for (const length of [...lengths].reverse()) {
    startDate = addDays(startDate, -length);
    cycles.unshift(createCycle(startDate));
  }
  return { ...EMPTY_HISTORY, cycles };
}

export function buildDayLog(date: IsoDate, fields: Partial<DayLogFields>): DayLog {
  return mergeDayLog(undefined, {
    date,
    source: 'phone',
    updatedAt: `${date}T07:00:00.000Z`,
    fields,
  });
}

export function buildSample(date: IsoDate, kind: SampleKind, value: number): BiometricSample {
  const id = getSampleId(kind, date);
  return { id, date, kind, value, sourceId: `source-${id}`, store: 'healthkit' };
}

/** HRV samples for the 28 days before `date`, with exactly this mean and sample SD. */
export function buildHrvBaseline(date: IsoDate, mean = 50, sd = 8): BiometricSample[] {
  const deviation = sd * Math.sqrt(27 / 28);
  return Array.from({ length: 28 }, (_, index) =>
    buildSample(addDays(date, index - 28), 'hrv_ms', mean + (index % 2 ? deviation : -deviation)),
  );
}
