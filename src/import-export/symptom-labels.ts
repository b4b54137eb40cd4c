import type { DEFAULT_SYMPTOMS } from '@/domain/day-logs';

/** Keyed by other apps' identifiers, as lower-case words. */
const DEFAULT_LABELS = new Map<string, (typeof DEFAULT_SYMPTOMS)[number]>([
  ['period cramps', 'Cramps'],
  ['backache', 'Back pain'],
  ['lower back', 'Back pain'],
  ['breast tenderness', 'Tender breasts'],
]);

/** Converts `lower_back` or `tenderBreasts` to a default symptom, or else to sentence case. */
export function toSymptomLabel(identifier: string): string {
  const words = identifier
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replaceAll('_', ' ')
    .toLowerCase();
  return DEFAULT_LABELS.get(words) ?? words.charAt(0).toUpperCase() + words.slice(1);
}
