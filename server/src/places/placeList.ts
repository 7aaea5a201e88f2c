import { LIMITS, matchKey, type Place, type PlaceInput, type PlaceMatch } from '@earshot/protocol';
import { inOwnerTurn, type Owner } from '../account/ownerTurn';
import { dropUnusedLinks } from '../contacts/appLinks';
import { numberFor } from '../contacts/numberFor';
import type { Context } from '../core/context';
import type { Database } from '../core/database';
import { Refusal } from '../core/refusal';
import type { PlacesTable } from '../core/tables';
import { listPlaces, readPlace } from './queries';

type Columns = Pick<PlacesTable, 'name' | 'floorLabel' | 'notifyArrive' | 'notifyLeave' | 'match'>;

const columnsOf = (input: PlaceInput): Columns => {
  const { name, floorLabel, notifyArrive, notifyLeave, watchers, ...matching } = input;
  const match: PlaceMatch = { ssid: null, beaconUuid: null, major: null, minor: null, ...matching };
  return { name, floorLabel: floorLabel || null, notifyArrive, notifyLeave, match };
};

const replaceWatchers = async (
  { db, settings }: Context,
  owner: Owner,
  placeId: string,
  typed: PlaceInput['watchers'],
): Promise<Place> => {
  await db.deleteFrom('watchers').where('placeId', '=', placeId).execute();
  const saved: PlaceInput['watchers'] = [];
  for (const [position, { name, phoneE164 }] of typed.entries()) {
    const phone = numberFor(settings, owner, phoneE164, saved, `watchers.${position}.phoneE164`);
    await db.insertInto('watchers').values({ placeId, name, phone, position }).execute();
    saved.push({ name, phoneE164: phone });
  }
  await dropUnusedLinks(db, owner.id);
  return readPlace(db, owner.id, placeId);
};

export const addPlace = (context: Context, ownerId: string, input: PlaceInput): Promise<Place> =>
  inOwnerTurn(context.db, ownerId, async (db, owner) => {
    if ((await listPlaces(db, ownerId)).length >= LIMITS.places) {
      throw new Refusal('limit_reached', `You can have up to ${LIMITS.places} places.`);
    }
    const { id } = await db
      .insertInto('places')
      .values({ ...columnsOf(input), ownerId, lastChangeAt: context.now() })
      .returning('id')
      .executeTakeFirstOrThrow();
    return replaceWatchers({ ...context, db }, owner, id, input.watchers);
  });

export const changePlace = (
  context: Context,
  ownerId: string,
  id: string,
  input: PlaceInput,
): Promise<Place> =>
  inOwnerTurn(context.db, ownerId, async (db, owner) => {
    const columns = columnsOf(input);
    const isElsewhere = matchKey(await readPlace(db, ownerId, id)) !== matchKey(columns.match);
    const unknown = { insideState: 'unknown', toldState: 'unknown', notifyAt: null } as const;
    await db
      .updateTable('places')
      .set({ ...columns, ...(isElsewhere && { ...unknown, lastChangeAt: context.now() }) })
      .where('id', '=', id)
      .execute();
    return replaceWatchers({ ...context, db }, owner, id, input.watchers);
  });

export const removePlace = (pool: Database, ownerId: string, id: string): Promise<void> =>
  inOwnerTurn(pool, ownerId, async db => {
    await readPlace(db, ownerId, id);
    await db.deleteFrom('places').where('id', '=', id).execute();
    await dropUnusedLinks(db, ownerId);
  });
