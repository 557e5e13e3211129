import {FlashList} from '@shopify/flash-list';
import {useEffect, useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {
  ErrorState,
  isUnavailable,
  Page,
  QueryView,
  SectionTitle,
  Skeleton,
  useContentPadding,
  useRefreshControl,
} from '../../components';
import {useServerTime} from '../../hooks/useServerTime';
import {api, type ListActivityApiArg, type Week} from '../../services/api';
import {formatDay} from '../../utils/time';
import {buildActivityRows, type ActivityRow} from './activityRows';
import {EventRow} from './EventRow';
import {SelfieCard} from './SelfieCard';

export const ACTIVITY_SKELETON = (
  <Skeleton shapes={[44, 'row', 240, 'row', 'row']} />
);

const DayTitle = ({instant}: {instant: string}) => (
  <View style={styles.day}>
    <SectionTitle>{formatDay(instant, useServerTime(60_000))}</SectionTitle>
  </View>
);

const renderRow = ({item: row}: {item: ActivityRow}) => {
  switch (row.type) {
    case 'day':
      return <DayTitle instant={row.instant} />;
    case 'selfie':
      return <SelfieCard selfie={row.selfie} />;
    case 'event':
      return (
        <EventRow item={row.item} isFirst={row.isFirst} isLast={row.isLast} />
      );
  }
};

interface ActivityListProps {
  filter: ListActivityApiArg;
  renderControls(week: Week | undefined): ReactElement;
  emptyState: ReactElement;
}

export const ActivityList = ({
  filter,
  renderControls,
  emptyState,
}: ActivityListProps) => {
  const query = api.useListActivityPagesInfiniteQuery(filter);
  const {currentData, hasNextPage, isFetching, isError, fetchNextPage} = query;
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(query.refetch);
  const rows = useMemo(
    () =>
      buildActivityRows(currentData?.pages.flatMap(page => page.items) ?? []),
    [currentData],
  );
  const canLoadMore = hasNextPage && !isFetching;

  // A page is empty when the viewer may see none of its events.
  const endsWithEmptyPage = currentData?.pages.at(-1)?.items.length === 0;
  useEffect(() => {
    if (endsWithEmptyPage && canLoadMore && !isError) {
      fetchNextPage();
    }
  }, [endsWithEmptyPage, canLoadMore, isError, fetchNextPage]);

  // The controls stay, so that the user can return to a filter that is cached.
  if (!currentData && !isUnavailable(query.error)) {
    return (
      <Page>
        {renderControls(undefined)}
        {isError ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <ActivityIndicator aria-label="Loading" style={styles.loading} />
        )}
      </Page>
    );
  }
  return (
    <QueryView query={query} skeleton={ACTIVITY_SKELETON}>
      {({pages}) => (
        <FlashList
          data={rows}
          renderItem={renderRow}
          keyExtractor={row => row.key}
          getItemType={row => row.type}
          // New events appear at the top and must not be scrolled out of view.
          maintainVisibleContentPosition={{disabled: true}}
          ListHeaderComponent={renderControls(pages[0]?.week)}
          ListEmptyComponent={hasNextPage ? null : emptyState}
          ListFooterComponent={
            query.isFetchingNextPage ? <ActivityIndicator /> : null
          }
          onEndReached={() => canLoadMore && fetchNextPage()}
          refreshControl={refreshControl}
          contentContainerStyle={padding}
        />
      )}
    </QueryView>
  );
};

const styles = StyleSheet.create({
  day: {paddingBottom: 10},
  loading: {marginTop: 48},
});
