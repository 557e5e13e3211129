import {useState, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useAppSelector} from '../core/hooks';
import {useServices} from '../core/ServicesContext';
import {useColors} from '../theme';
import {Icon} from './Icon';

interface RemoteImageProps {
  /** A URL from the API, relative to its address. */
  path: string;
  /** Omit it for a decorative image. */
  label?: string;
  resizeMode?: 'cover' | 'contain';
  /** Shown when the image fails to load. */
  fallback?: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** An image that needs the access token. `style` reserves its space. */
export const RemoteImage = ({
  path,
  label,
  resizeMode = 'cover',
  fallback,
  style,
}: RemoteImageProps) => {
  const colors = useColors();
  const {apiUrl, images} = useServices();
  const accessToken = useAppSelector(state => state.session.accessToken);
  const isOffline = useAppSelector(state => state.connection.isOffline);
  // A failure holds until a list recycles this view or the connection changes.
  const attemptKey = `${path} ${isOffline}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();

  return (
    <View
      {...(label && {accessible: true, role: 'img', 'aria-label': label})}
      style={[styles.frame, {backgroundColor: colors.surfaceVariant}, style]}>
      {accessToken && failedAttemptKey !== attemptKey ? (
        <images.AuthenticatedView
          url={apiUrl + path}
          accessToken={accessToken}
          resizeMode={resizeMode}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        (fallback ?? <Icon name="image-off-outline" color="onSurfaceVariant" />)
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
