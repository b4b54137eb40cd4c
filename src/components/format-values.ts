import { convertDeviation, type TemperatureUnit } from '@/domain/biometrics';
import type { Baseline } from '@/domain/models';

export const MISSING_VALUE = '—';
export const TEMPERATURE_SYMBOLS: Record<TemperatureUnit, string> = {
  celsius: '°C',
  fahrenheit: '°F',
};

/** `1 day`, `3 days`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** `+4`, `−6`, `0`. */
export function formatSigned(value: number, fractionDigits = 0): string {
  const magnitude = Math.abs(value).toFixed(fractionDigits);
  if (Number(magnitude) === 0) return magnitude;
  return `${value < 0 ? '−' : '+'}${magnitude}`;
}

/** `7h 04`, `41m`. */
export function formatDuration(minutes: number): string {
  const rounded = Math.round(minutes);
  if (rounded < 60) return `${rounded}m`;
  return `${Math.floor(rounded / 60)}h ${String(rounded % 60).padStart(2, '0')}`;
}

/** For screen readers: `7 hours 4 minutes`. */
export function formatSpokenDuration(minutes: number): string {
  const rounded = Math.round(minutes);
  return `${formatCount(Math.floor(rounded / 60), 'hour')} ${formatCount(rounded % 60, 'minute')}`;
}

export function formatDeviation(deviationC: number, unit: TemperatureUnit): string {
  return formatSigned(convertDeviation(deviationC, unit), 1);
}

/** One SD either side of the mean: `42–58`. */
export function formatUsualRange({ mean, sd }: Baseline): string {
  return `${Math.max(0, Math.round(mean - sd))}–${Math.round(mean + sd)}`;
}
