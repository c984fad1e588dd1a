import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { useRefreshControl } from '../hooks/useRefreshControl';

interface PagedListProps<Item> extends FlatListProps<Item> {
  onRefresh(): Promise<unknown>;
}

/** A list below a search field, with pull to refresh. Pressing its tab scrolls it to the top. */
export function PagedList<Item>({ onRefresh, ...listProps }: PagedListProps<Item>) {
  const listRef = useRef<FlatList<Item>>(null);
  const refreshControl = useRefreshControl(onRefresh);
  useScrollToTop(listRef);

  return (
    <FlatList
      ref={listRef}
      refreshControl={refreshControl}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
