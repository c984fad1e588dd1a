import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../config/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { loadNextPage } from '../../store/api/paging';
import { useListPeopleInfiniteQuery } from '../../store/api/peopleApi';
import type { Person } from '../../types/api';
import { EmptyState } from '../EmptyState';
import { PagedList } from '../PagedList';
import { PagingFooter } from '../PagingFooter';
import { RequestErrorState } from '../RequestErrorState';
import { SearchField } from '../SearchField';
import { SkeletonRows } from '../Skeleton';
import { PersonRow } from './PersonRow';

interface PeopleListProps {
  /** Rows are memoised, so they render again whenever this function changes. */
  onSelect(person: Person): void;
  /** Disables the people who have no photos. */
  requiresFace?: boolean;
  /** The button of the empty state. */
  emptyAction?: ReactNode;
  marginHorizontal?: number;
  contentContainerStyle?: StyleProp<ViewStyle>;
}

/** The account's people with a search field, in every loading, empty and error state. */
export function PeopleList({
  onSelect,
  requiresFace = false,
  emptyAction,
  marginHorizontal = 0,
  contentContainerStyle,
}: PeopleListProps) {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useListPeopleInfiniteQuery({ search });
  // The previous search's rows stay while the next one loads, but not when it fails.
  const pages = (query.isError ? query.currentData : query.data)?.pages;
  const people = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);
  const hasNoPeople =
    searchText === '' && search === '' && query.currentData?.pages[0]?.items.length === 0;

  function renderEmptyList() {
    if (hasNoPeople) {
      return (
        <EmptyState
          icon="users"
          title="No people enrolled yet"
          message="Add a person and a few photos, and Likeness can recognize them."
        >
          {emptyAction}
        </EmptyState>
      );
    }
    if (query.isFetching) {
      return <SkeletonRows rowCount={7} />;
    }
    if (query.isError) {
      return <RequestErrorState error={query.error} onRetry={query.refetch} />;
    }
    return (
      <EmptyState
        icon="search-x"
        title="No one found"
        message={`No name starts with “${search}”. Check the spelling, or try fewer letters.`}
      />
    );
  }

  return (
    <>
      {!hasNoPeople && (
        <SearchField value={searchText} onChangeText={setSearchText} style={{ marginHorizontal }} />
      )}
      <PagedList
        data={people}
        renderItem={({ item }) => (
          <PersonRow
            person={item}
            isDisabled={requiresFace && item.faceCount === 0}
            onSelect={onSelect}
          />
        )}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={
          people.length > 0 ? (
            <PagingFooter
              isLoading={query.isFetchingNextPage}
              error={query.error}
              onRetry={query.isFetchNextPageError ? query.fetchNextPage : query.refetch}
            />
          ) : null
        }
        onEndReached={() => loadNextPage(query)}
        onRefresh={query.refetch}
        contentContainerStyle={[
          styles.content,
          { paddingHorizontal: marginHorizontal },
          contentContainerStyle,
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.sm } });
