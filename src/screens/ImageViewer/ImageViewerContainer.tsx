import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {fitContainer, ResumableZoom} from 'react-native-zoom-toolkit';
import {
  BackHeader,
  Icon,
  IconButton,
  RemoteImage,
  Screen,
  Text,
  UnavailableView,
} from '../../components';
import {useAppSelector} from '../../core/hooks';
import type {RootScreenProps} from '../../navigation/routes';
import {spacing, useColors} from '../../theme';

const MAX_SCALE = 5;

const LoadFailure = () => {
  const isOffline = useAppSelector(state => state.connection.isOffline);
  return (
    <View style={styles.failure}>
      <Icon name="image-off-outline" color="onDarkVariant" size={40} />
      <Text color="onDarkVariant" isCentered>
        {isOffline
          ? 'This photo will load when you’re back online.'
          : 'No longer available'}
      </Text>
    </View>
  );
};

export const ImageViewerContainer = ({
  route,
  navigation,
}: RootScreenProps<'ImageViewer'>) => {
  const {leagueId, image} = route.params;
  const isMember = useAppSelector(state =>
    state.session.leagueIds.includes(leagueId),
  );
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const size = fitContainer(image.width / image.height, useWindowDimensions());
  const background = {backgroundColor: colors.black};
  if (!isMember) {
    return (
      <Screen header={<BackHeader />}>
        <UnavailableView />
      </Screen>
    );
  }
  return (
    <View
      onAccessibilityEscape={() => navigation.goBack()}
      style={[styles.screen, background]}>
      <ResumableZoom
        maxScale={MAX_SCALE}
        extendGestures
        onSwipe={direction => direction === 'down' && navigation.goBack()}>
        <View style={size}>
          {/* The thumbnail is already cached, and shows until the photo covers it. */}
          <RemoteImage
            path={image.thumbnailUrl}
            fallback={<LoadFailure />}
            style={[StyleSheet.absoluteFill, background]}
          />
          <RemoteImage
            path={image.url}
            label="Photo"
            fallback={<View />}
            style={[StyleSheet.absoluteFill, styles.photo]}
          />
        </View>
      </ResumableZoom>
      <IconButton
        icon="close"
        label="Close"
        color="onDark"
        background="darkControl"
        onPress={() => navigation.goBack()}
        style={[styles.close, {top: insets.top + 8}]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
  photo: {backgroundColor: 'transparent'},
  close: {position: 'absolute', left: spacing.screen},
  failure: {alignItems: 'center', gap: 8, padding: 32},
});
