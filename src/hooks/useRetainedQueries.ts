import {useEffect} from 'react';
import {shallowEqual} from 'react-redux';
import {queriesRetained} from '../core/actions';
import {useAppDispatch, useAppSelector} from '../core/hooks';
import {api} from '../services/api';
import {listRetainedLeagueIds} from '../services/session/preferencesSlice';

/**
 * Subscribes to the queries of the main screens for the whole session. An
 * invalidation then refetches them instead of dropping them, so those screens
 * always have something to show.
 */
export const useRetainedQueries = () => {
  const dispatch = useAppDispatch();
  const leagueIds = useAppSelector(
    state =>
      listRetainedLeagueIds(
        state.preferences.recentLeagueIds,
        state.session.leagueIds,
      ),
    shallowEqual,
  );

  useEffect(() => {
    const {getMe, getHome, getDashboard, listMembers, listActivityPages} =
      api.endpoints;
    const subscriptions = [
      dispatch(getMe.initiate()),
      dispatch(getHome.initiate()),
      ...leagueIds.flatMap(leagueId => [
        dispatch(getDashboard.initiate({leagueId})),
        dispatch(listMembers.initiate({leagueId})),
      ]),
      ...leagueIds
        .slice(0, 1)
        .map(leagueId => dispatch(listActivityPages.initiate({leagueId}))),
    ];
    return () =>
      subscriptions.forEach(subscription => subscription.unsubscribe());
  }, [dispatch, leagueIds]);

  // What was restored from storage is shown first and refetched at once.
  useEffect(() => {
    dispatch(queriesRetained());
  }, [dispatch]);
};
