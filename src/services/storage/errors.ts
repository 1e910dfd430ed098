import { SCHEMA_VERSION } from './keys';

export class InvalidValueError extends Error {
  readonly key: string;

  constructor(key: string, cause: unknown) {
    super(`The value stored under key "${key}" is invalid`, { cause });
    this.key = key;
  }
}

export class NewerSchemaError extends Error {
  constructor(storedVersion: number) {
    super(`Stored schemaVersion ${storedVersion} is newer than the supported ${SCHEMA_VERSION}`);
  }
}
