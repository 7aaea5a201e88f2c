import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { prepared, type Database, type Sql } from './database';

// A round trip to the database costs more than all the rest of a frame or a poll. So requests that
// arrive in one turn of the event loop share a statement. None waits for a batch to fill.

const MOST_IN_A_BATCH = 50;

export const batched = <Item, Result>(
  handle: (db: Database, items: readonly Item[]) => Promise<(Result | Error)[]>,
): ((db: Database, item: Item) => Promise<Result>) => {
  const options = { cache: false, maxBatchSize: MOST_IN_A_BATCH, batchScheduleFn: setImmediate };
  const loaders = new WeakMap<Database, DataLoader<Item, Result>>();
  return (db, item) => {
    const loader = loaders.get(db) ?? new DataLoader(items => handle(db, items), options);
    loaders.set(db, loader);
    return loader.load(item);
  };
};

/** Columns for `json_to_recordset`, from each field's SQL type. */
export const recordColumns = (types: Record<string, string>): Sql =>
  sql.raw(
    Object.entries(types)
      .map(([name, type]) => `"${name}" ${type}`)
      .join(),
  );

/** Each field of such a record, for use in SQL. */
export const fieldsOf = <Name extends string>(
  record: string,
  types: Record<Name, string>,
): Record<Name, Sql> =>
  Object.fromEntries(
    Object.keys(types).map(name => [name, sql.raw(`${record}."${name}"`)]),
  ) as Record<Name, Sql>;

/** A query for at most one row, which is run for many callers at a time. */
export const batchedLookUp = <Params extends object, Row>(
  types: Record<keyof Params & string, string>,
  build: (params: Record<keyof Params & string, Sql>) => Sql,
): ((db: Database, params: Params) => Promise<Row | undefined>) => {
  const select = prepared<{ asked: string }, Row & { place: number }>(
    ({ asked }) => sql`
      select asked.place, answer.*
      from json_to_recordset(${asked}) as asked(place integer, ${recordColumns(types)}),
        lateral (${build(fieldsOf('asked', types))} limit 1) answer`,
  );
  return batched<Params, Row | undefined>(async (db, batch) => {
    const asked = JSON.stringify(batch.map((params, place) => ({ place, ...params })));
    const answers = new Map((await select(db, { asked })).map(row => [row.place, row]));
    return batch.map((_, place) => answers.get(place));
  });
};
