import Papa from 'papaparse';

import type { DateRange, IsoDate } from '@/domain/dates';
import { isDayLogEmpty } from '@/domain/day-logs';
import { describeDays, type DaySummary } from '@/domain/day-summary';
import type { Cycle, RecordSnapshot } from '@/domain/models';
import { createTrackerData } from '@/domain/tracker-data';

import { FORMULA_PATTERN, joinSymptoms } from './csv/csv-text';

const LINE_BREAK = '\r\n';

interface CsvDay extends DaySummary {
  /** The cycle that starts on `date`. */
  startedCycle: Cycle | undefined;
  isPeriodEnd: boolean;
}

type Cell = string | number | null | undefined;

function toFlag(value: boolean | undefined): Cell {
  return value ? 'yes' : null;
}

function roundValue(value: number | null, decimalCount: number): Cell {
  return value === null ? null : Number(value.toFixed(decimalCount));
}

const COLUMNS: Record<string, (day: CsvDay) => Cell> = {
  date: (day) => day.date,
  period_start: (day) => toFlag(day.startedCycle !== undefined),
  period_end: (day) => toFlag(day.isPeriodEnd),
  cycle_excluded: (day) => toFlag(day.startedCycle?.isExcluded),
  flow: ({ log }) => log?.flow,
  symptoms: ({ log }) => log && joinSymptoms(log.symptoms),
  mood: ({ log }) => log?.mood,
  energy: ({ log }) => log?.energy,
  sleep_felt: ({ log }) => log?.sleepFelt,
  anomaly: ({ log }) => toFlag(log?.anomaly),
  notes: ({ log }) => log?.notes,
  cycle_day: ({ position }) => position?.cycleDay,
  phase: ({ position }) => position?.phase,
  focus_score: ({ score }) => score?.focus,
  decision_score: ({ score }) => score?.decision,
  creativity_score: ({ score }) => score?.creativity,
  resilience_score: ({ score }) => score?.resilience,
  communication_score: ({ score }) => score?.communication,
  energy_score: ({ score }) => score?.energy,
  rating: ({ score }) => score?.rating,
  quiet_mode: (day) => toFlag(day.isQuietMode),
  hrv_ms: ({ biometrics }) => roundValue(biometrics.hrvMs, 1),
  sleep_total_min: ({ biometrics }) => roundValue(biometrics.sleepTotalMin, 0),
  sleep_deep_min: ({ biometrics }) => roundValue(biometrics.sleepDeepMin, 0),
  sleep_rem_min: ({ biometrics }) => roundValue(biometrics.sleepRemMin, 0),
  temperature_c: ({ biometrics }) => roundValue(biometrics.temperatureC, 2),
  temperature_deviation_c: ({ biometrics }) => roundValue(biometrics.temperatureDeviationC, 2),
};

/** A record can be later than `currentDate` after westward travel, and is exported too. */
function getExportRange(snapshot: RecordSnapshot, currentDate: IsoDate): DateRange {
  const dates = [
    ...snapshot.history.cycles.flatMap((cycle) => [cycle.startDate, cycle.periodEndDate]),
    ...snapshot.dayLogs.filter((log) => !isDayLogEmpty(log)).map((log) => log.date),
    ...snapshot.samples.map((sample) => sample.date),
  ].filter((date) => date !== null);
  return {
    startDate: dates.reduce((first, date) => (date < first ? date : first), currentDate),
    endDate: dates.reduce((last, date) => (date > last ? date : last), currentDate),
  };
}

export function serializeCsv(snapshot: RecordSnapshot, currentDate: IsoDate): string {
  const { cycles } = snapshot.history;
  const cyclesByStart = new Map(cycles.map((cycle) => [cycle.startDate, cycle]));
  const periodEndDates = new Set(cycles.map((cycle) => cycle.periodEndDate));
  const cellGetters = Object.values(COLUMNS);

  const range = getExportRange(snapshot, currentDate);
  const data = describeDays(createTrackerData(snapshot, currentDate), range).map((summary) => {
    const day: CsvDay = {
      ...summary,
      startedCycle: cyclesByStart.get(summary.date),
      isPeriodEnd: periodEndDates.has(summary.date),
    };
    return cellGetters.map((getCell) => getCell(day));
  });

  const csv = Papa.unparse(
    { fields: Object.keys(COLUMNS), data },
    {
      newline: LINE_BREAK,
      escapeFormulae: FORMULA_PATTERN,
      // The reader trims unquoted fields.
      quotes: (cell: unknown) => typeof cell === 'string' && cell !== cell.trim(),
    },
  );
  // Without a byte order mark, Excel decodes the file with the system's legacy code page.
  return Papa.BYTE_ORDER_MARK + csv + LINE_BREAK;
}
