import {
  Hero,
  HeroStatistics,
  LargeProgressRing,
  ListCard,
  MedallionCard,
  OfflineNotice,
  Page,
  SectionTitle,
} from '../../components';
import {DayStrip} from '../../components/workout/DayStrip';
import {OpenSessionRow} from '../../components/workout/OpenSessionRow';
import {OwnSessionRow} from '../../components/workout/OwnSessionRow';
import {ReviewRow} from '../../components/workout/ReviewRow';
import {SelfieRequestCard} from '../../components/workout/SelfieRequestCard';
import {Standings} from '../../components/workout/Standings';
import type {Dashboard} from '../../services/api';
import {pluralize} from '../../utils/text';
import {formatDate, formatTime} from '../../utils/time';
import {GoalCelebration} from './GoalCelebration';
import {LeagueLinks} from './LeagueLinks';
import {RecapCard} from './RecapCard';
import {StartWorkout} from './StartWorkout';

interface DashboardViewProps {
  dashboard: Dashboard;
  onRefresh(): unknown;
}

export const DashboardView = ({dashboard, onRefresh}: DashboardViewProps) => {
  const {
    league,
    week,
    progress,
    streak,
    daysLeft,
    activeSession,
    pendingReviews,
    openSessions,
    recap,
  } = dashboard;
  return (
    <>
      <Page onRefresh={onRefresh}>
        <Hero>
          <OfflineNotice />
          {activeSession?.request && (
            <SelfieRequestCard
              session={activeSession}
              request={activeSession.request}
            />
          )}
          <HeroStatistics
            left={{value: streak, label: 'week streak'}}
            right={{
              value: daysLeft,
              label: `${pluralize(daysLeft, 'day')} left`,
            }}
          />
        </Hero>
        <MedallionCard
          medallion={
            <LargeProgressRing progress={progress} caption="this week" />
          }>
          <DayStrip days={dashboard.days} />
          {activeSession?.leagueId === league.id ? (
            <OwnSessionRow session={activeSession} showsLeague={false} />
          ) : (
            <StartWorkout dashboard={dashboard} />
          )}
        </MedallionCard>

        {pendingReviews.length > 0 && (
          <>
            <SectionTitle>Waiting for your review</SectionTitle>
            <ListCard>
              {pendingReviews.map(selfie => (
                <ReviewRow
                  key={selfie.id}
                  selfie={selfie}
                  subtitle={`${formatDate(selfie.uploadedAt)}, ${formatTime(selfie.uploadedAt)}`}
                />
              ))}
            </ListCard>
          </>
        )}
        {openSessions.length > 0 && (
          <>
            <SectionTitle>Working out now</SectionTitle>
            <ListCard>
              {openSessions.map(session => (
                <OpenSessionRow key={session.id} session={session} />
              ))}
            </ListCard>
          </>
        )}
        {recap && <RecapCard leagueId={league.id} recap={recap} />}

        <SectionTitle>This week</SectionTitle>
        <Standings leagueId={league.id} standings={dashboard.standings} />
        <LeagueLinks dashboard={dashboard} />
      </Page>
      {progress.goalMet && (
        <GoalCelebration leagueId={league.id} weekKey={week.key} />
      )}
    </>
  );
};
