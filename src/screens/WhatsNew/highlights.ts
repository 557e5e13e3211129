import type {ListRowProps} from '../../components';

/** The 2 to 4 cards of this version's introduction. Rewrite them for each release. */
export const HIGHLIGHTS: ListRowProps[] = [
  {
    icon: 'fire',
    tone: 'warning',
    title: 'Streaks',
    subtitle:
      'Meet the goal week after week, and see your last 12 weeks in your profile.',
  },
  {
    icon: 'beach',
    tone: 'primary',
    title: 'Away weeks',
    subtitle: 'Off on a trip? Mark the week as away, and you keep your streak.',
  },
  {
    icon: 'calendar-check-outline',
    tone: 'success',
    title: 'Weekly recap',
    subtitle: 'Start each week with who met the goal, and last week’s selfies.',
  },
  {
    icon: 'chat-outline',
    tone: 'primary',
    title: 'League chat',
    subtitle: 'Photos, replies, reactions and mentions, just for your league.',
  },
];
