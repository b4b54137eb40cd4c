import type { IsoDate } from '@/domain/dates';
import { isDayLogEmpty } from '@/domain/day-logs';
import { FLOWS, type DayLogFields } from '@/domain/models';

import type { ImportedDay } from './import-types';

function mergeFields(entries: readonly DayLogFields[]): DayLogFields {
  if (entries.length === 1 && entries[0]) {
    return entries[0];
  }
  const findValue = (name: 'mood' | 'energy' | 'sleepFelt'): number | null =>
    entries.find((entry) => entry[name] !== null)?.[name] ?? null;
  const notes = entries.map((entry) => entry.notes).filter((text) => text !== '');
  return {
    flow: FLOWS.findLast((flow) => entries.some((entry) => entry.flow === flow)) ?? 'none',
    symptoms: [...new Set(entries.flatMap((entry) => entry.symptoms))],
    mood: findValue('mood'),
    energy: findValue('energy'),
    sleepFelt: findValue('sleepFelt'),
    notes: [...new Set(notes)].join('\n'),
    anomaly: entries.some((entry) => entry.anomaly),
  };
}

/** Returns one entry per date, ascending, without empty logs. */
export function mergeDays(days: readonly ImportedDay[]): ImportedDay[] {
  const entriesByDate: Record<IsoDate, DayLogFields[]> = {};
  for (const { date, fields } of days) {
    if (!isDayLogEmpty(fields)) {
      (entriesByDate[date] ??= []).push(fields);
    }
  }
  return Object.keys(entriesByDate)
    .sort()
    .map((date) => ({ date, fields: mergeFields(entriesByDate[date] ?? []) }));
}
