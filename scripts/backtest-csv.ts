import Papa from 'papaparse';

const COLUMNS = ['person_id', 'cycle_number', 'cycle_length'] as const;
const MAX_INTEGER = 9999;

type CsvRow = Record<(typeof COLUMNS)[number], string>;

interface CycleRow {
  cycleNumber: number;
  lengthDays: number;
}

function parseInteger(text: string, name: string, min: number): number {
  const value = Number(text);
  if (!/^\d+$/.test(text) || value < min || value > MAX_INTEGER) {
    throw new Error(`${name} must be an integer from ${min} to ${MAX_INTEGER}, received "${text}"`);
  }
  return value;
}

function parseRows(csv: string): CsvRow[] {
  const { data, errors, meta } = Papa.parse<CsvRow>(csv, {
    header: true,
    delimiter: ',',
    skipEmptyLines: 'greedy',
    transform: (value) => value.trim(),
    transformHeader: (name) => name.trim(),
  });
  const missingColumns = COLUMNS.filter((column) => !meta.fields?.includes(column));
  if (missingColumns.length > 0) throw new Error(`missing columns: ${missingColumns.join(', ')}`);

  const [error] = errors;
  if (error) throw new Error(`data row ${(error.row ?? 0) + 1}: ${error.message}`);
  return data;
}

function splitAtGaps(personId: string, cycles: CycleRow[]): number[][] {
  const sorted = [...cycles].sort((first, second) => first.cycleNumber - second.cycleNumber);
  const sequences: number[][] = [];
  sorted.forEach(({ cycleNumber, lengthDays }, index) => {
    const previousNumber = sorted[index - 1]?.cycleNumber;
    if (previousNumber === cycleNumber) {
      throw new Error(`person_id ${personId} has cycle_number ${cycleNumber} more than once`);
    }
    if (previousNumber === cycleNumber - 1) sequences.at(-1)?.push(lengthDays);
    else sequences.push([lengthDays]);
  });
  return sequences;
}

/** Each sequence holds the lengths of one person's consecutive cycles, oldest first. */
export function parseCycleSequences(csv: string): number[][] {
  const cyclesByPerson = new Map<string, CycleRow[]>();
  parseRows(csv).forEach((row, index) => {
    const prefix = `data row ${index + 1}:`;
    if (row.person_id === '') throw new Error(`${prefix} person_id must not be empty`);

    const cycles = cyclesByPerson.get(row.person_id) ?? [];
    cycles.push({
      cycleNumber: parseInteger(row.cycle_number, `${prefix} cycle_number`, 0),
      lengthDays: parseInteger(row.cycle_length, `${prefix} cycle_length`, 1),
    });
    cyclesByPerson.set(row.person_id, cycles);
  });
  return [...cyclesByPerson].flatMap(([personId, cycles]) => splitAtGaps(personId, cycles));
}
