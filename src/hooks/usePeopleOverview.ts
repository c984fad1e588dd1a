import { isSameDay } from 'date-fns';
import { useEffect } from 'react';
import { useGetTodayStatsQuery, useListNewestPeopleQuery } from '../store/api/peopleApi';
import { useStoreSelector } from '../store/hooks';
import { useToday } from './useToday';

/** The account's counts and newest people: cached values at once, then the server's. */
export function usePeopleOverview() {
  const { error, isFetching, refetch } = useGetTodayStatsQuery(undefined, { refetchOnFocus: true });
  useListNewestPeopleQuery(undefined, { refetchOnFocus: true });
  const { stats, newestPeople } = useStoreSelector(state => state.people);
  const today = useToday();

  useEffect(() => {
    void refetch();
  }, [today, refetch]);

  return {
    personCount: stats?.personCount,
    faceCount: stats?.faceCount,
    todayOperationCount:
      stats && isSameDay(stats.fetchedAt, today) ? stats.operationCount : undefined,
    newestPeople,
    isFetching,
    error: isFetching ? undefined : error,
  };
}
