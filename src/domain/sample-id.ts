import type { IsoDate } from './dates';
import type { SampleKind } from './models';

/** The date comes first, so that id order equals chronological order. */
export function getSampleId(kind: SampleKind, date: IsoDate): string {
  return `${date}:${kind}`;
}
