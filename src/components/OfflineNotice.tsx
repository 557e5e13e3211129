import {StyleSheet} from 'react-native';
import {useAppSelector} from '../core/hooks';
import {useServerTime} from '../hooks/useServerTime';
import {formatTimestamp} from '../utils/time';
import {Badge} from './Badge';

const OfflineBadge = () => {
  const now = useServerTime(60_000);
  const lastOnlineAt = useAppSelector(state => state.connection.lastOnlineAt);
  const label = lastOnlineAt
    ? `Offline · last updated ${formatTimestamp(lastOnlineAt, now)}`
    : 'Offline';
  return (
    <Badge
      label={label}
      tone="warning"
      icon="cloud-off-outline"
      style={styles.notice}
    />
  );
};

/** Renders nothing while the server is reachable. */
export const OfflineNotice = () =>
  useAppSelector(state => state.connection.isOffline) && <OfflineBadge />;

const styles = StyleSheet.create({
  notice: {alignSelf: 'center', maxWidth: '100%'},
});
