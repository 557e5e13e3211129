import {StyleSheet, View} from 'react-native';
import {CountBadge, IconButton} from '../../../components';
import {useAppSelector} from '../../../core/hooks';
import {selectUnreadCount} from '../../../services/chat/selectors';
import {useColors} from '../../../theme';
import {useChat} from '../ChatContext';
import {CHAT_MARGIN} from '../metrics';

export const LatestButton = ({onPress}: {onPress(): Promise<void>}) => {
  const colors = useColors();
  const {leagueId} = useChat();
  const count = useAppSelector(state => selectUnreadCount(state, leagueId));
  return (
    <View style={styles.container}>
      <IconButton
        icon="chevron-down"
        label={`Jump to latest${count > 0 ? `, ${count} unread` : ''}`}
        background="surface"
        onPress={onPress}
        style={[
          styles.button,
          {
            borderColor: colors.outline,
            boxShadow: `0 3px 10px ${colors.cardShadow}`,
          },
        ]}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {position: 'absolute', right: CHAT_MARGIN, bottom: 10},
  button: {borderWidth: 1},
  badge: {
    position: 'absolute',
    top: -8,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
