import { toEpochMs } from '@/domain/dates';
import type { ReadingsByKind, SleepReading } from '@/domain/health-readings';
import type { BiometricSample, SampleKind } from '@/domain/models';
import { getSampleId } from '@/domain/sample-id';

const MS_PER_MINUTE = 60_000;
const NIGHT_MS = 480 * MS_PER_MINUTE;

/** Health store readings that aggregate to `samples`. Each night ends at 07:00. */
export function toReadings(samples: readonly BiometricSample[], timeZone: string): ReadingsByKind {
  const values = new Map(samples.map((sample) => [sample.id, sample.value]));
  const readings: ReadingsByKind = { hrv: [], temperature: [], sleep: [] };

  for (const { id: sourceId, date, kind, value } of samples) {
    const wakeMs = toEpochMs(date, '07:00', timeZone);
    if (kind === 'hrv_ms') {
      readings.hrv.push({ sourceId, startMs: wakeMs, endMs: wakeMs, valueMs: value });
    }
    if (kind === 'temp_c') {
      readings.temperature.push({
        sourceId,
        startMs: wakeMs - NIGHT_MS,
        endMs: wakeMs,
        valueCelsius: value,
      });
    }
    if (kind !== 'sleep_total_min') continue;

    const getMinutes = (stageKind: SampleKind): number =>
      values.get(getSampleId(stageKind, date)) ?? 0;
    const [deep, rem] = [getMinutes('sleep_deep_min'), getMinutes('sleep_rem_min')];
    const stages: [SleepReading['stage'], number][] =
      deep + rem > 0
        ? [
            ['deep', deep],
            ['light', value - deep - rem],
            ['rem', rem],
          ]
        : [['asleep', value]];
    let startMs = wakeMs - value * MS_PER_MINUTE;
    for (const [stage, minutes] of stages) {
      const endMs = startMs + minutes * MS_PER_MINUTE;
      readings.sleep.push({
        sourceId: `${sourceId}:${stage}`,
        origin: 'watch',
        stage,
        startMs,
        endMs,
      });
      startMs = endMs;
    }
  }
  return readings;
}
