import { myAccount } from '../api/account';
import { myButtons } from '../api/buttons';
import type { Resource } from '../api/client';
import { myContacts } from '../api/contacts';
import { openIncidents } from '../api/incidents';
import { myPlaces } from '../api/places';
import type { PhoneBase } from '../types/phone.types';

/** What the phone must know with no network: its buttons, whom to call, and the PIN's salt. */
export const KEPT_OFFLINE: Resource<unknown>[] = [
  myAccount,
  myButtons,
  myContacts,
  myPlaces,
  openIncidents,
];

const keepCopyOf = async (
  resource: Resource<unknown>,
  { device: { storage, reportCrash }, server, detach }: PhoneBase,
): Promise<void> => {
  const key = `copy:${resource.path}`;
  server.queries.setQueryDefaults([resource.path], { gcTime: Infinity });
  let kept = await storage
    .getItem(key)
    .then(json => resource.reply.safeParse(JSON.parse(json ?? 'null')).data)
    .catch(reportCrash);
  if (kept !== undefined) server.put(resource, kept);

  server.subscribe(() => {
    if (server.read(resource) === kept) return;
    kept = server.read(resource);
    detach(kept ? storage.setItem(key, JSON.stringify(kept)) : storage.removeItem(key));
  });
};

/** Resolves once the last copy has been loaded. */
export const keepOfflineCopy = async (base: PhoneBase): Promise<void> => {
  await Promise.all(KEPT_OFFLINE.map(resource => keepCopyOf(resource, base)));
};
