import {View} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../core/hooks';
import type {ChatAlertMode, League} from '../../services/api';
import {
  selectChatAlertMode,
  setChatAlertMode,
} from '../../services/notifications/alertSettings';
import type {IconName} from '../Icon';
import {RadioRow} from '../RadioRow';
import {Sheet} from '../Sheet';
import {Text} from '../Text';

const CHAT_ALERT_MODES: Record<
  ChatAlertMode,
  {icon: IconName; title: string; subtitle: string}
> = {
  all: {
    icon: 'bell-outline',
    title: 'All messages',
    subtitle: 'Hear about everything',
  },
  mentions: {
    icon: 'at',
    title: 'Mentions and replies',
    subtitle: 'Only what’s meant for you',
  },
  muted: {
    icon: 'bell-off-outline',
    title: 'Muted',
    subtitle: 'No chat alerts at all',
  },
};

const MODES: ChatAlertMode[] = ['all', 'mentions', 'muted'];

/** The icon and the title of the league's mode. */
export const useChatAlertLabel = (league: League) =>
  CHAT_ALERT_MODES[useAppSelector(state => selectChatAlertMode(state, league))];

interface ChatAlertSheetProps {
  /** Null closes the sheet. */
  league: League | null;
  onClose(): void;
}

export const ChatAlertSheet = ({league, onClose}: ChatAlertSheetProps) => {
  const dispatch = useAppDispatch();
  const selectedMode = useAppSelector(
    state => league && selectChatAlertMode(state, league),
  );
  return (
    <Sheet isOpen={league !== null} onClose={onClose} title="Chat alerts">
      <Text variant="caption" color="onSurfaceVariant">
        For {league?.name}. Selfie requests aren’t affected.
      </Text>
      <View role="radiogroup">
        {league &&
          MODES.map(mode => (
            <RadioRow
              key={mode}
              {...CHAT_ALERT_MODES[mode]}
              isSelected={mode === selectedMode}
              onPress={() => {
                dispatch(setChatAlertMode(league.id, mode));
                onClose();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
};
