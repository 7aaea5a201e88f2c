import type { Stop } from '@earshot/protocol';
import { QueryClient } from '@tanstack/react-query';
import type { Stores } from '../stores';
import type { Device } from '../types/device.types';
import type { Call, Client, Resource } from './client';

interface Query<Data> {
  queryKey: [string];
  queryFn(): Promise<Data>;
  meta: { isLive?: boolean };
}

/** What the server has told this phone, for screens and services alike. */
export interface ServerData {
  queries: QueryClient;
  queryFor<Data>(resource: Resource<Data>): Query<Data>;
  read<Data>(resource: Resource<Data>): Data | undefined;
  put<Data>(resource: Resource<Data>, data: Data): void;
  /** On a failure these two keep what was known. */
  refresh(resource: Resource<unknown>): Promise<void>;
  refreshLive(): Promise<void>;
  /** Resolves once the lists that the call changes show the change. */
  send<Reply>(call: Call<Reply>): Promise<Reply>;
  subscribe(listener: () => void): Stop;
}

export const createServerData = (
  { clock }: Device,
  { status }: Stores,
  client: Client,
): ServerData => {
  // react-query's own sense of focus and connection is shared by the whole process, so it is off.
  const queries = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  // The server stamped its time between our asking and its answer. The offset moves no further
  // than that proves, so a slow answer does not make a countdown jump.
  const fetchAndSetClock = async <Data>(resource: Resource<Data>): Promise<Data> => {
    const askedAt = clock.now();
    const data = await client.request(resource);
    const [stamped] = [data].flat() as { serverTime?: string }[];
    if (!stamped?.serverTime) return data;
    const serverTime = Date.parse(stamped.serverTime);
    status.setState(({ clockOffset }) => ({
      clockOffset: Math.min(Math.max(clockOffset, serverTime - clock.now()), serverTime - askedAt),
    }));
    return data;
  };

  const queryFor: ServerData['queryFor'] = resource => ({
    queryKey: [resource.path],
    queryFn: () => fetchAndSetClock(resource),
    meta: { isLive: resource.isLive },
  });

  // A fetch that is already under way may have been answered before the change.
  const refresh: ServerData['refresh'] = async resource => {
    await queries.cancelQueries(queryFor(resource));
    await queries.prefetchQuery(queryFor(resource));
  };

  return {
    queries,
    queryFor,
    refresh,
    read: ({ path }) => queries.getQueryData([path]),
    put(resource, data) {
      void queries.cancelQueries(queryFor(resource));
      queries.setQueryData([resource.path], data);
    },
    refreshLive: () =>
      queries.invalidateQueries({ predicate: ({ meta }) => meta?.isLive === true }),
    async send(call) {
      const reply = await client.request(call);
      await Promise.all(call.changes?.map(refresh) ?? []);
      return reply;
    },
    subscribe: listener => queries.getQueryCache().subscribe(listener),
  };
};
