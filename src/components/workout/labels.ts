import type {BadgeProps, IconName} from '..';
import type {SessionState, WorkoutKind} from '../../services/api';

interface KindLabel {
  label: string;
  /** Completes "Jonas started …". */
  phrase: string;
  progressTitle: string;
  icon: IconName;
}

export const WORKOUT_KINDS: Record<WorkoutKind, KindLabel> = {
  gym: {
    label: 'Gym',
    phrase: 'a gym workout',
    progressTitle: 'At the gym',
    icon: 'dumbbell',
  },
  run: {
    label: 'Run',
    phrase: 'a run',
    progressTitle: 'Run in progress',
    icon: 'run',
  },
  ride: {
    label: 'Ride',
    phrase: 'a ride',
    progressTitle: 'Ride in progress',
    icon: 'bike',
  },
  swim: {
    label: 'Swim',
    phrase: 'a swim',
    progressTitle: 'Swim in progress',
    icon: 'swim',
  },
  class: {
    label: 'Class',
    phrase: 'a class',
    progressTitle: 'Class in progress',
    icon: 'yoga',
  },
  sport: {
    label: 'Sport',
    phrase: 'a sports session',
    progressTitle: 'Playing sport',
    icon: 'soccer',
  },
  other: {
    label: 'Other',
    phrase: 'a workout',
    progressTitle: 'Workout in progress',
    icon: 'heart-pulse',
  },
};

export const getKindLabel = (kind: WorkoutKind | undefined): KindLabel =>
  kind && kind !== 'other'
    ? WORKOUT_KINDS[kind]
    : {...WORKOUT_KINDS.other, label: 'Workout', icon: 'run'};

/** The kind to show beside other facts; false when there is none worth naming. */
export const formatKind = (kind: WorkoutKind | undefined) =>
  kind !== undefined && kind !== 'other' && WORKOUT_KINDS[kind].label;

export const STATE_BADGES: Record<SessionState, BadgeProps> = {
  open: {label: 'Pending', tone: 'warning'},
  requested: {label: 'Pending', tone: 'warning'},
  submitted: {label: 'In review', tone: 'warning'},
  approved: {label: 'Approved', tone: 'success', icon: 'check'},
  unchallenged: {label: 'Counted', tone: 'success', icon: 'check'},
  rejected: {label: 'Rejected', tone: 'error', icon: 'close'},
  missed: {label: 'Missed', tone: 'error', icon: 'close'},
};

export const joinFacts = (...facts: (string | false | undefined)[]) =>
  facts.filter(Boolean).join(' · ');
