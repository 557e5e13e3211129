import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Hero,
  ListCard,
  OfflineNotice,
  SectionTitle,
} from '../../components';
import {OpenSessionRow} from '../../components/workout/OpenSessionRow';
import {OwnSessionRow} from '../../components/workout/OwnSessionRow';
import {ReviewRow} from '../../components/workout/ReviewRow';
import {SelfieRequestCard} from '../../components/workout/SelfieRequestCard';
import {useServerTime} from '../../hooks/useServerTime';
import type {Home} from '../../services/api';
import {spacing} from '../../theme';
import {Greeting} from './Greeting';
import {LeagueCard} from './LeagueCard';

const getSalutation = (now: number) => {
  const hour = new Date(now).getHours();
  if (hour >= 4 && hour < 12) {
    return 'Morning';
  }
  return hour >= 12 && hour < 18 ? 'Afternoon' : 'Evening';
};

const describeTasks = (
  {activeSession, pendingReviews, openSessions}: Home,
  now: number,
) => {
  // Offline, the cache still holds the tasks whose time has run out.
  const deadlines = [
    ...(activeSession?.request ? [activeSession.request.deadlineAt] : []),
    ...openSessions
      .filter(session => session.canRequest)
      .map(session => session.requestWindowEndsAt),
  ];
  const taskCount =
    pendingReviews.length +
    deadlines.filter(deadline => Date.parse(deadline) > now).length;
  return (
    ['You’re all caught up', '1 thing needs you'][taskCount] ??
    `${taskCount} things need you`
  );
};

const TimelyGreeting = ({firstName, home}: {firstName: string; home: Home}) => {
  const now = useServerTime(60_000);
  return (
    <Greeting
      title={`${getSalutation(now)}, ${firstName}`}
      subtitle={describeTasks(home, now)}
    />
  );
};

/** Home for a user with leagues: what needs them, then each league. */
export const LeagueOverview = ({
  firstName,
  home,
}: {
  firstName: string;
  home: Home;
}) => {
  const navigation = useNavigation();
  const {activeSession, pendingReviews, openSessions, leagues} = home;
  const showsLeague = leagues.length > 1;
  const rows = [
    ...pendingReviews.map(selfie => (
      <ReviewRow
        key={selfie.id}
        selfie={selfie}
        subtitle={selfie.session.leagueName}
      />
    )),
    ...openSessions.map(session => (
      <OpenSessionRow
        key={session.id}
        session={session}
        showsLeague={showsLeague}
      />
    )),
  ];
  if (activeSession && !activeSession.request) {
    rows.unshift(
      <OwnSessionRow
        key={activeSession.id}
        session={activeSession}
        showsLeague={showsLeague}
      />,
    );
  }
  return (
    <>
      <Hero>
        <OfflineNotice />
        <TimelyGreeting firstName={firstName} home={home} />
        {activeSession?.request && (
          <SelfieRequestCard
            session={activeSession}
            request={activeSession.request}
          />
        )}
      </Hero>
      {rows.length > 0 && (
        <>
          <ListCard>{rows}</ListCard>
          <SectionTitle>Your leagues</SectionTitle>
        </>
      )}
      {leagues.map(summary => (
        <LeagueCard key={summary.league.id} summary={summary} />
      ))}
      <View style={styles.actions}>
        <Button
          label="Create league"
          icon="plus"
          variant="secondary"
          isSmall
          style={styles.action}
          onPress={() => navigation.navigate('CreateLeague')}
        />
        <Button
          label="Join with code"
          variant="secondary"
          isSmall
          style={styles.action}
          onPress={() => navigation.navigate('JoinLeague')}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap},
  action: {flexGrow: 1, flexBasis: 160},
});
