import { isToday } from 'date-fns';
import { useGetTodayStatsQuery, useListNewestPeopleQuery } from '../store/api/peopleApi';
import { useStoreSelector } from '../store/hooks';

/** The account's counts and newest people: cached values at once, then the server's. */
export function usePeopleOverview() {
  const { error, isFetching } = useGetTodayStatsQuery(undefined, { refetchOnFocus: true });
  useListNewestPeopleQuery(undefined, { refetchOnFocus: true });
  const { stats, newestPeople } = useStoreSelector(state => state.people);

  return {
    personCount: stats?.personCount,
    faceCount: stats?.faceCount,
    todayOperationCount: stats && isToday(stats.fetchedAt) ? stats.operationCount : undefined,
    newestPeople,
    isFetching,
    error: isFetching ? undefined : error,
  };
}
