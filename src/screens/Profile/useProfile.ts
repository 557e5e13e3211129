import {getAvailableData, isUnavailable} from '../../components';
import {api, type GetStatisticsApiArg} from '../../services/api';
import {COLUMN_COUNT, splitIntoRows} from './SelfieGrid';

const PAGE_SIZE = 10 * COLUMN_COUNT;

export const useProfile = (subject: GetStatisticsApiArg) => {
  const statisticsQuery = api.useGetStatisticsQuery(subject);
  const selfiesQuery = api.useListUserSelfiePagesInfiniteQuery({
    ...subject,
    limit: PAGE_SIZE,
  });
  const selfies = selfiesQuery.currentData?.pages.flatMap(page => page.selfies);

  return {
    isUnavailable: isUnavailable(statisticsQuery.error),
    statistics: getAvailableData(statisticsQuery),
    statisticsError: statisticsQuery.error,
    selfieRows: selfies && splitIntoRows(selfies),
    selfiesError: selfiesQuery.error,
    hasMoreSelfies: selfiesQuery.hasNextPage,
    loadMoreSelfies: () =>
      selfiesQuery.hasNextPage && selfiesQuery.fetchNextPage(),
    refresh: () =>
      Promise.all([statisticsQuery.refetch(), selfiesQuery.refetch()]),
  };
};
