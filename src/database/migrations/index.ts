import {notebooks} from './001-notebooks';

/** `PRAGMA user_version` counts how many have run. A released one never changes. */
export const migrations: readonly (readonly string[])[] = [notebooks];
