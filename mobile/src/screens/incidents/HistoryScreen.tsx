import { LIMITS, MINUTE } from '@earshot/protocol';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { incidentPage } from '../../api/incidents';
import { BigMessage } from '../../components/common/BigMessage';
import { Button } from '../../components/common/Button';
import { Loading } from '../../components/common/Loading';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { IncidentCard } from '../../components/incidents/IncidentCard';
import { usePhone } from '../../hooks/usePhone';
import { useRepeatOnScreen } from '../../hooks/useRepeatOnScreen';
import { useScreenfulFirst } from '../../hooks/useScreenfulFirst';

export const HistoryScreen = (): ReactNode => {
  const { client } = usePhone();
  const history = useInfiniteQuery({
    queryKey: ['history'],
    meta: { isLive: true },
    initialPageParam: '',
    queryFn: ({ pageParam }) => client.request(incidentPage(pageParam)),
    getNextPageParam: page => page[LIMITS.incidentsPerPage - 1]?.id,
  });
  useRepeatOnScreen(MINUTE, () => void history.refetch({ cancelRefetch: false }));
  const incidents = useScreenfulFirst(history.data?.pages.flat());

  return (
    <ScreenFrame title="History">
      {incidents?.map(incident => <IncidentCard key={incident.id} incident={incident} />) ?? (
        <Loading query={history} />
      )}
      {incidents?.length === 0 && (
        <BigMessage
          icon="history"
          title="No alarms yet"
          message="Each alarm and drill appears here, with who was told and who answered."
        />
      )}
      {history.hasNextPage && (
        <Button
          kind="outlined"
          label="Show older"
          isBusy={history.isFetchingNextPage}
          onPress={() => void history.fetchNextPage()}
        />
      )}
    </ScreenFrame>
  );
};
