/**
 * Text that a spreadsheet would evaluate, and which the export prefixes with an apostrophe. Text
 * that already has such a prefix gets another one, so that `unescapeFormula` is the exact inverse.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

const SYMPTOM_PATTERN = /\s*"((?:[^"]|"")*)"\s*(?=;|$)|[^;]+/g;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** Quotes a symptom that splitting on semicolons and trimming would change. */
export function joinSymptoms(symptoms: readonly string[]): string {
  return symptoms
    .map((symptom) =>
      /^$|^\s|\s$|[;"]/.test(symptom) ? `"${symptom.replaceAll('"', '""')}"` : symptom,
    )
    .join('; ');
}

export function splitSymptoms(text: string): string[] {
  return [...text.matchAll(SYMPTOM_PATTERN)]
    .filter(([item]) => item.trim() !== '')
    .map(([item, quoted]) => quoted?.replaceAll('""', '"') ?? item.trim());
}
