import type { ColumnType } from 'kysely';

/** Read as ISO text. */
export type Instant = ColumnType<string, Date | string, Date | string>;
