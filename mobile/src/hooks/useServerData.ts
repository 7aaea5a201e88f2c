import { DURATIONS } from '@earshot/protocol';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Resource } from '../api/client';
import { usePhone } from './usePhone';
import { useRepeatOnScreen } from './useRepeatOnScreen';

/** What is known already, fetched only if that is nothing. */
export const useKnown = <Data>(resource: Resource<Data>): UseQueryResult<Data> =>
  useQuery({ ...usePhone().server.queryFor(resource), staleTime: Infinity });

/** Pushes keep it fresh. Polling while it is on screen is the fallback. */
export const usePolled = <Data>(
  resource: Resource<Data>,
  everyMs: number = DURATIONS.mapRefresh,
): UseQueryResult<Data> => {
  const query = useKnown(resource);
  useRepeatOnScreen(everyMs, () => void query.refetch({ cancelRefetch: false }));
  return query;
};
