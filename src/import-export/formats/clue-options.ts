import type { Flow } from '@/domain/models';
import { quoteValue, SkippedRowError } from '@/import-export/read-rows';
import { toSymptomLabel } from '@/import-export/symptom-labels';

const FLOWS_BY_OPTION = new Map<string, Flow>([
  ['spotting', 'spotting'],
  ['light', 'light'],
  ['medium', 'medium'],
  ['heavy', 'heavy'],
  ['very_heavy', 'heavy'],
]);

const ENERGY_BY_OPTION = new Map([
  ['exhausted', 1],
  ['tired', 2],
  ['energetic', 4],
  ['fully_energized', 5],
]);

export function toFlow(option: string | null | undefined): Flow {
  if (!option) {
    return 'none';
  }
  const flow = FLOWS_BY_OPTION.get(option.trim().toLowerCase());
  if (!flow) {
    throw new SkippedRowError(`${quoteValue(option)} isn't a flow that we know.`);
  }
  return flow;
}

export function toSymptoms(options: readonly string[]): string[] {
  return options.filter((option) => option !== '' && option !== 'pain_free').map(toSymptomLabel);
}

/** The first known option sets the 1-5 value. Other options become symptoms, so none is lost. */
export function toEnergyFields(options: readonly string[]): {
  energy: number | null;
  symptoms: string[];
} {
  const scaleOption = options.find((option) => ENERGY_BY_OPTION.has(option)) ?? '';
  const otherOptions = options.filter((option) => option !== scaleOption);
  return {
    energy: ENERGY_BY_OPTION.get(scaleOption) ?? null,
    symptoms: toSymptoms(otherOptions).map((label) => `Energy: ${label}`),
  };
}
