import {StyleSheet} from 'react-native';
import {useAppSelector} from '../core/hooks';
import {formatTimestamp} from '../utils/time';
import {Badge} from './Badge';

/** Renders nothing while the server is reachable. */
export const OfflineNotice = () => {
  const isOffline = useAppSelector(state => state.connection.isOffline);
  const lastOnlineAt = useAppSelector(state =>
    isOffline ? state.connection.lastOnlineAt : null,
  );
  const label = lastOnlineAt
    ? `Offline · last updated ${formatTimestamp(lastOnlineAt, Date.now())}`
    : 'Offline';
  return (
    isOffline && (
      <Badge
        label={label}
        tone="warning"
        icon="cloud-off-outline"
        style={styles.notice}
      />
    )
  );
};

const styles = StyleSheet.create({
  notice: {alignSelf: 'center', maxWidth: '100%'},
});
