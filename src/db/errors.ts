/** The value at `key` could not be read or failed validation. It stays in storage unchanged. */
export class UnreadableKeyError extends Error {
  constructor(
    readonly key: string,
    cause: unknown,
  ) {
    super(`Invalid ${key}: ${cause instanceof Error ? cause.message : String(cause)}`, { cause });
    this.name = 'UnreadableKeyError';
  }
}

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`schemaVersion must be at most ${supportedVersion}, received ${storedVersion}`);
    this.name = 'NewerSchemaError';
  }
}
