import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Avatar,
  Hero,
  HeroStatistics,
  MEDALLION_SIZE,
  MedallionCard,
  OfflineNotice,
  Text,
} from '../../components';
import type {Person, Statistics} from '../../services/api';
import {formatCount, pluralize} from '../../utils/text';
import {formatMonth} from '../../utils/time';

const UNKNOWN_VALUE = '–';

export interface ProfileHeaderProps {
  person: Omit<Person, 'status'>;
  /** Shown until `statistics` has loaded. */
  since: string;
  statistics: Statistics | undefined;
  /** Shown below the name. */
  action?: ReactNode;
}

export const ProfileHeader = ({
  person,
  since,
  statistics,
  action,
}: ProfileHeaderProps) => {
  const facts = [`Since ${formatMonth(statistics?.since ?? since)}`];
  if (statistics && statistics.selfiesRequested > 0) {
    facts.push(
      `${statistics.selfiesOnTime} of ${formatCount(statistics.selfiesRequested, 'selfie')} on time`,
    );
  }
  return (
    <>
      <Hero>
        <OfflineNotice />
        <HeroStatistics
          left={{
            value: statistics?.countedWorkouts ?? UNKNOWN_VALUE,
            label: pluralize(statistics?.countedWorkouts ?? 0, 'workout'),
          }}
          right={{
            value: statistics?.bestStreak ?? UNKNOWN_VALUE,
            label: 'best streak',
          }}
        />
      </Hero>
      <MedallionCard
        medallion={<Avatar person={person} size={MEDALLION_SIZE - 12} />}>
        <View>
          <Text role="heading" variant="headline" isCentered>
            {person.displayName}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" isCentered>
            {facts.join(' · ')}
          </Text>
        </View>
        {action && <View style={styles.action}>{action}</View>}
      </MedallionCard>
    </>
  );
};

const styles = StyleSheet.create({action: {alignItems: 'center'}});
