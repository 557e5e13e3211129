import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import {RemoteImage} from '../../../components';
import {useAppSelector} from '../../../core/hooks';
import {useServices} from '../../../core/ServicesContext';
import type {OutboxEntry} from '../../../services/chat/outboxSlice';
import {radius, useColors} from '../../../theme';
import {isSent, type RowContent} from '../list/rows';

const MAX_WIDTH = 260;
const WINDOW_WIDTH_FRACTION = 0.62;
/** A panorama or a long screenshot is cropped to this range. */
const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 2;

export const getPhoto = (content: RowContent) =>
  isSent(content) ? content.image : content.photo;

export const usePhotoWidth = () =>
  Math.min(
    Math.round(useWindowDimensions().width * WINDOW_WIDTH_FRACTION),
    MAX_WIDTH,
  );

const UploadProgress = ({entry}: {entry: OutboxEntry}) => {
  const colors = useColors();
  const fraction = useAppSelector(state =>
    state.connection.isOffline || entry.error
      ? undefined
      : (state.chatStatus.uploadFractions[entry.clientId] ?? 0),
  );
  return (
    fraction !== undefined && (
      <View style={[styles.progress, {backgroundColor: colors.backdrop}]}>
        <ProgressBar
          aria-label="Uploading photo"
          progress={fraction}
          color={colors.onDark}
          style={[styles.bar, {backgroundColor: colors.onDarkTrack}]}
        />
      </View>
    )
  );
};

/** Takes its final size before the image has loaded. */
export const MessagePhoto = ({content}: {content: RowContent}) => {
  const {files} = useServices();
  const photo = getPhoto(content);
  if (!photo) {
    return null;
  }
  const aspectRatio = Math.min(
    Math.max(photo.width / photo.height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );
  return (
    <View style={{aspectRatio}}>
      {'fileName' in photo ? (
        <Image
          source={{uri: files.getUri(photo.fileName)}}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <RemoteImage
          path={photo.thumbnailUrl}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!isSent(content) && <UploadProgress entry={content} />}
    </View>
  );
};

const styles = StyleSheet.create({
  progress: {
    position: 'absolute',
    left: 14,
    right: 14,
    bottom: 14,
    height: 16,
    padding: 6,
    borderRadius: radius.pill,
  },
  bar: {borderRadius: radius.pill},
});
