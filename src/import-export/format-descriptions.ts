import type { ImportFormat } from './import-types';

interface FormatDescription {
  name: string;
  /** What an import reads from the format and what it leaves out. */
  scope: string;
}

const CLUE_DESCRIPTION: FormatDescription = {
  name: 'Clue export',
  scope:
    "Brings in periods, flow, pain, feelings, energy and tags. Clue's other categories aren't imported.",
};

/** User-facing text for the import preview. */
export const FORMAT_DESCRIPTIONS: Record<ImportFormat, FormatDescription> = {
  'tidemark-backup': {
    name: 'Tidemark backup',
    scope: "Restores all of your records. Health access, app lock and reminders aren't restored.",
  },
  'tidemark-csv': {
    name: 'Tidemark CSV',
    scope:
      "Brings in periods and daily logs. Scores are worked out again, and watch data isn't imported.",
  },
  'drip-csv': {
    name: 'drip CSV',
    scope:
      "Brings in periods, flow, pain, mood and notes. Temperature and fertility signs aren't imported.",
  },
  'clue-measurements': CLUE_DESCRIPTION,
  'clue-data': CLUE_DESCRIPTION,
  flo: {
    name: 'Flo export',
    scope: "Brings in period dates only. Symptoms and notes aren't imported.",
  },
};
