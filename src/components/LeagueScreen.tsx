import {useNavigation} from '@react-navigation/native';
import {Fragment, useEffect, type ReactNode} from 'react';
import {useAppDispatch, useAppSelector} from '../core/hooks';
import {api, type LeagueSummary} from '../services/api';
import {
  leagueDeselected,
  leagueSelected,
} from '../services/session/preferencesSlice';
import {HeaderBar, HeaderButton, ProfileButton} from './Header';
import {LeagueActions} from './LeagueActions';
import {LeagueSwitcher} from './LeagueSwitcher';
import {QueryView} from './QueryView';
import {Screen} from './Screen';
import {
  ErrorView,
  StateView,
  UnavailableView,
  type EmptyStateProps,
} from './StateView';

interface LeagueScreenProps {
  /** The header's title while no league is shown. */
  title: string;
  getSubtitle(summary: LeagueSummary): string;
  renderActions(summary: LeagueSummary): ReactNode;
  /** Shown to a user without leagues. */
  emptyState: Pick<EmptyStateProps, 'icon' | 'message'>;
  skeleton: ReactNode;
  /** Remounted when another league is selected. */
  children(summary: LeagueSummary): ReactNode;
}

export const MembersButton = ({leagueId}: {leagueId: string}) => {
  const navigation = useNavigation();
  return (
    <HeaderButton
      icon="account-group-outline"
      label="Members"
      onPress={() => navigation.navigate('Members', {leagueId})}
    />
  );
};

/** A tab that shows the selected league, with the switcher in its header. */
export const LeagueScreen = ({
  title,
  getSubtitle,
  renderActions,
  emptyState,
  skeleton,
  children,
}: LeagueScreenProps) => {
  const dispatch = useAppDispatch();
  const homeQuery = api.useGetHomeQuery();
  const summaries = homeQuery.data?.leagues ?? [];
  const storedId = useAppSelector(state => state.preferences.selectedLeagueId);
  const selectedId = storedId ?? summaries[0]?.league.id;
  const summary = summaries.find(({league}) => league.id === selectedId);

  // Storing the default keeps the screen from switching leagues if access ends.
  useEffect(() => {
    if (!storedId && selectedId && !homeQuery.isFetching) {
      dispatch(leagueSelected(selectedId));
    }
  }, [dispatch, storedId, selectedId, homeQuery.isFetching]);

  const renderBody = () => {
    if (summary) {
      return <Fragment key={selectedId}>{children(summary)}</Fragment>;
    }
    if (!selectedId) {
      return (
        <StateView {...emptyState} title="No league yet">
          <LeagueActions />
        </StateView>
      );
    }
    // The league may have been joined after Home was last fetched.
    if (homeQuery.isFetching) {
      return skeleton;
    }
    return homeQuery.isError ? (
      <ErrorView error={homeQuery.error} onRetry={homeQuery.refetch} />
    ) : (
      <UnavailableView onLeave={() => dispatch(leagueDeselected())} />
    );
  };

  return (
    <Screen
      header={
        <HeaderBar>
          <LeagueSwitcher
            title={summary?.league.name ?? title}
            subtitle={summary && getSubtitle(summary)}
            summaries={summaries}
            selectedId={selectedId}
          />
          {summary && renderActions(summary)}
          <ProfileButton />
        </HeaderBar>
      }>
      <QueryView query={homeQuery} skeleton={skeleton}>
        {renderBody}
      </QueryView>
    </Screen>
  );
};
