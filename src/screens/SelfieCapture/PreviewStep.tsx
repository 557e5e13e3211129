import {Image, StyleSheet, View} from 'react-native';
import {Button, ProgressBar, Text} from '../../components';
import {useAppDispatch, useAppSelector} from '../../core/hooks';
import {useServices} from '../../core/ServicesContext';
import {
  selfieCleared,
  selfieSubmitted,
  type PendingSelfie,
} from '../../services/selfie/pendingSelfieSlice';
import {spacing} from '../../theme';
import {CaptureLayout} from './CaptureFrame';

const UploadStatus = () => {
  const progress = useAppSelector(state => state.pendingSelfie.progress);
  const isRetrying =
    useAppSelector(state => state.connection.isOffline) || progress === null;
  return (
    <View accessible role="progressbar" style={styles.status}>
      <Text variant="label" color="onDark" isCentered>
        {isRetrying
          ? 'Not sent yet. Trying again…'
          : `Sending… ${Math.round(progress * 100)}%`}
      </Text>
      <ProgressBar fraction={isRetrying ? 0 : progress} />
    </View>
  );
};

export const PreviewStep = ({
  selfie,
  leagueName,
}: {
  selfie: PendingSelfie;
  leagueName: string;
}) => {
  const dispatch = useAppDispatch();
  const {files} = useServices();
  return (
    <CaptureLayout
      picture={
        <Image
          aria-label="Your selfie"
          source={{uri: files.getUri(selfie.fileName)}}
          style={StyleSheet.absoluteFill}
        />
      }
      caption={
        selfie.isSubmitted
          ? 'Keep Sweatproof open until it’s sent'
          : `Only ${leagueName} will see this`
      }
      controls={
        selfie.isSubmitted ? (
          <UploadStatus />
        ) : (
          <View style={styles.actions}>
            <Button
              label="Retake"
              icon="camera-retake-outline"
              variant="dark"
              style={styles.action}
              onPress={() => dispatch(selfieCleared())}
            />
            <Button
              label="Submit"
              icon="send"
              style={styles.action}
              onPress={() => dispatch(selfieSubmitted())}
            />
          </View>
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  status: {gap: spacing.gap, paddingHorizontal: spacing.screen},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: 8,
    gap: spacing.gap,
  },
  action: {flexGrow: 1, minWidth: '45%'},
});
