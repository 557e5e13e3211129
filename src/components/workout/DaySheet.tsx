import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Badge, ListRow, Sheet} from '..';
import type {Day, SessionState} from '../../services/api';
import {formatLongDate, formatTime} from '../../utils/time';
import {getKindLabel, joinFacts, STATE_BADGES} from './labels';

const OUTCOMES: Record<SessionState, string> = {
  open: 'Friends can still ask',
  requested: 'Waiting for your selfie',
  submitted: 'Selfie sent',
  approved: 'Selfie approved',
  unchallenged: 'Nobody asked for a selfie',
  rejected: 'Selfie rejected',
  missed: 'No selfie in time',
};

interface DaySheetProps {
  /** Undefined closes the sheet. */
  day: Day | undefined;
  onClose(): void;
}

export const DaySheet = ({day, onClose}: DaySheetProps) => {
  const navigation = useNavigation();
  const openSelfie = (selfieId: string) => {
    onClose();
    navigation.navigate('SelfieDetail', {selfieId});
  };
  return (
    <Sheet
      isOpen={day !== undefined}
      onClose={onClose}
      title={day && formatLongDate(day.date)}>
      <View>
        {day?.sessions.length === 0 && (
          <ListRow
            icon="calendar-blank-outline"
            tone="neutral"
            title="No workouts on this day"
          />
        )}
        {day?.sessions.map(
          ({id, kind, state, startedAt, isExtra, selfieId}) => (
            <ListRow
              key={id}
              icon={getKindLabel(kind).icon}
              tone={STATE_BADGES[state].tone}
              title={joinFacts(
                getKindLabel(kind).label,
                formatTime(startedAt),
                isExtra && 'Extra',
              )}
              subtitle={OUTCOMES[state]}
              trailing={<Badge {...STATE_BADGES[state]} />}
              hasChevron={selfieId !== undefined}
              onPress={selfieId ? () => openSelfie(selfieId) : undefined}
            />
          ),
        )}
      </View>
    </Sheet>
  );
};
