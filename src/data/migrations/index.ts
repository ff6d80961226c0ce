import { INITIAL_SCHEMA } from './001-initialSchema';

/** The statements at index N upgrade the database from version N to N + 1. */
export const MIGRATIONS: readonly (readonly string[])[] = [INITIAL_SCHEMA];
