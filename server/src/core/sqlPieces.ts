import { sql } from 'kysely';
import type { Sql } from './database';

/** A time as the API writes it. */
export const isoOf = (time: Sql | string): Sql =>
  sql`to_char(${typeof time === 'string' ? sql.ref(time) : time} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

export const intervalOf = (ms: number): Sql => sql`${sql.lit(`${ms} milliseconds`)}::interval`;

/** The rows of a query, in its order, as one JSON array. */
export const jsonRows = (query: Sql): Sql =>
  sql`(select coalesce(json_agg(each_row), '[]') from (${query}) each_row)`;

export const jsonRow = (query: Sql): Sql => sql`(select to_json(one_row) from (${query}) one_row)`;
