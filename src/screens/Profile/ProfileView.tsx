import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {
  Button,
  ListCard,
  ListRow,
  Skeleton,
  UnavailableView,
  useContentPadding,
  useRefreshControl,
} from '../../components';
import type {PressHandler} from '../../hooks/useAsyncPress';
import {useUserId} from '../../hooks/useUserId';
import {describeError, type Selfie} from '../../services/api';
import {radius, spacing} from '../../theme';
import {HistoryCard} from './HistoryCard';
import {ProfileHeader, type ProfileHeaderProps} from './ProfileHeader';
import {SelfieGridBottom, SelfieGridRow, SelfieGridTop} from './SelfieGrid';
import {useProfile} from './useProfile';

interface ProfileViewProps extends Omit<ProfileHeaderProps, 'statistics'> {
  /** Limits the profile to one league. */
  leagueId?: string;
}

interface RetryRowProps {
  title: string;
  error: unknown;
  onRetry: PressHandler;
}

const RetryRow = ({title, error, onRetry}: RetryRowProps) => (
  <View style={styles.retry}>
    <ListRow
      icon="alert-circle-outline"
      tone="warning"
      title={title}
      subtitle={describeError(error)}
    />
    <Button label="Retry" variant="secondary" isSmall onPress={onRetry} />
  </View>
);

const renderRow = ({item}: {item: Selfie[]}) => (
  <SelfieGridRow selfies={item} />
);

/** The person shows at once; the statistics and selfies follow as they load. */
export const ProfileView = ({leagueId, ...headerProps}: ProfileViewProps) => {
  const userId = headerProps.person.id;
  const isViewer = useUserId() === userId;
  const profile = useProfile({userId, leagueId});
  const {statistics, selfieRows, refresh} = profile;
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(refresh);

  if (profile.isUnavailable) {
    return <UnavailableView />;
  }

  const renderStatistics = () => {
    if (statistics) {
      return (
        <>
          <HistoryCard leagues={statistics.leagues} />
          <SelfieGridTop title={isViewer ? 'Your selfies' : 'Selfies'} />
        </>
      );
    }
    return profile.statisticsError ? (
      <ListCard>
        <RetryRow
          title="Stats didn’t load"
          error={profile.statisticsError}
          onRetry={refresh}
        />
      </ListCard>
    ) : (
      <View style={styles.skeleton}>
        <Skeleton shapes={[250, 180]} />
      </View>
    );
  };

  const renderSelfieStatus = () => {
    if (selfieRows && !profile.hasMoreSelfies) {
      return (
        selfieRows.length === 0 && (
          <ListRow
            icon="camera-outline"
            title="No selfies yet"
            subtitle={
              isViewer
                ? 'When a friend asks for proof, your selfie shows up here.'
                : 'Ask for one the next time they work out.'
            }
          />
        )
      );
    }
    return profile.selfiesError ? (
      <RetryRow
        title="Selfies didn’t load"
        error={profile.selfiesError}
        onRetry={selfieRows ? profile.loadMoreSelfies : refresh}
      />
    ) : (
      <ActivityIndicator aria-label="Loading selfies" style={styles.spinner} />
    );
  };

  return (
    <FlashList
      data={statistics ? selfieRows : []}
      renderItem={renderRow}
      onEndReached={profile.loadMoreSelfies}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={padding}
      ListHeaderComponent={
        <View style={styles.header}>
          <ProfileHeader {...headerProps} statistics={statistics} />
          {renderStatistics()}
        </View>
      }
      ListFooterComponent={
        statistics && (
          <SelfieGridBottom>{renderSelfieStatus()}</SelfieGridBottom>
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  header: {gap: spacing.gap},
  // Cancels the padding that `Skeleton` has as the whole body of a screen.
  skeleton: {
    height: 520,
    marginTop: -radius.bar - spacing.screen,
    marginHorizontal: -spacing.screen,
  },
  retry: {paddingBottom: 10},
  spinner: {padding: spacing.card},
});
