import { RecentOperations } from '../components/history/RecentOperations';
import { CheckTiles } from '../components/home/CheckTiles';
import { OverviewCard } from '../components/home/OverviewCard';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { TabHeader } from '../components/TabHeader';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useTabBarLayout } from '../hooks/useTabBarLayout';
import { baseApi } from '../store/api/baseApi';
import { useStoreDispatch } from '../store/hooks';

export function HomeScreen() {
  const dispatch = useStoreDispatch();
  const { contentPaddingBottom } = useTabBarLayout();

  function refetchHome() {
    dispatch(baseApi.util.invalidateTags(['Stats', 'People', 'Operations', 'Operation']));
    return Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
  }
  const refreshControl = useRefreshControl(refetchHome);

  return (
    <Screen header={<TabHeader title="Likeness" />}>
      <ScrollContent
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom: contentPaddingBottom }}
      >
        <OverviewCard onRetry={refetchHome} />
        <CheckTiles />
        <RecentOperations />
      </ScrollContent>
    </Screen>
  );
}
