import { z } from 'zod';

import type {
  CollectionName,
  CollectionRecords,
  CycleHistory,
  DeviceSettings,
  Profile,
} from '@/domain/models';
import type { RecordsById } from '@/domain/monthly-records';

import { NewerSchemaError } from './errors';
import {
  COLLECTION_SCHEMAS,
  cycleHistorySchema,
  deviceSettingsSchema,
  profileSchema,
} from './schemas';
import { CYCLES_KEY, DEVICE_KEY, parseMonthKey, PROFILE_KEY } from './storage';

const SCHEMA_VERSION = 1;

/** The values that have one key each. */
export interface Documents {
  profile: Profile;
  history: CycleHistory;
  device: DeviceSettings;
}

export type DocumentName = keyof Documents;

export const DOCUMENT_KEYS: Record<DocumentName, string> = {
  profile: PROFILE_KEY,
  history: CYCLES_KEY,
  device: DEVICE_KEY,
};

const DOCUMENT_SCHEMAS: { [Name in DocumentName]: z.ZodType<Documents[Name]> } = {
  profile: profileSchema,
  history: cycleHistorySchema,
  device: deviceSettingsSchema,
};

const versionSchema = z.object({ schemaVersion: z.number().int().positive() });

function validateValue<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  // The message omits the received value, which may be health data.
  throw new TypeError(z.prettifyError(result.error));
}

// Encoding validates too, so that a bug cannot store a value that the next launch rejects.
export function encodeDocument<Name extends DocumentName>(
  name: Name,
  value: Documents[Name],
): string {
  const document = validateValue(DOCUMENT_SCHEMAS[name], value);
  return JSON.stringify(
    name === 'profile' ? { schemaVersion: SCHEMA_VERSION, ...document } : document,
  );
}

export function decodeDocument<Name extends DocumentName>(
  name: Name,
  text: string,
): Documents[Name] {
  const value: unknown = JSON.parse(text);
  if (name === 'profile') {
    const { schemaVersion } = validateValue(versionSchema, value);
    if (schemaVersion > SCHEMA_VERSION) throw new NewerSchemaError(schemaVersion, SCHEMA_VERSION);
  }
  return validateValue(DOCUMENT_SCHEMAS[name], value);
}

export function encodeMonth<Name extends CollectionName>(
  name: Name,
  records: RecordsById<CollectionRecords[Name]>,
): string {
  return JSON.stringify(validateValue(COLLECTION_SCHEMAS[name], Object.values(records)));
}

export function decodeMonth<Name extends CollectionName>(
  name: Name,
  text: string,
): RecordsById<CollectionRecords[Name]> {
  const records = validateValue(COLLECTION_SCHEMAS[name], JSON.parse(text));
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

/** Whether `text` passes the schema of `key`. It throws `NewerSchemaError` for a newer profile. */
export function isDecodable(key: string, text: string): boolean {
  const collection = parseMonthKey(key)?.collection;
  try {
    if (collection) decodeMonth(collection, text);
    for (const name of Object.keys(DOCUMENT_KEYS) as DocumentName[]) {
      if (DOCUMENT_KEYS[name] === key) decodeDocument(name, text);
    }
    return true;
  } catch (error) {
    if (error instanceof NewerSchemaError) throw error;
    return false;
  }
}
