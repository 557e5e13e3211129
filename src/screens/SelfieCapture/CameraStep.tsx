import {useIsFocused} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  Button,
  Icon,
  IconButton,
  Text,
  Touchable,
  type ButtonProps,
} from '../../components';
import {useAppStore} from '../../core/hooks';
import {useServices} from '../../core/ServicesContext';
import {useAsyncPress} from '../../hooks/useAsyncPress';
import {useIsForeground} from '../../hooks/useIsForeground';
import type {CameraHandle} from '../../platform';
import type {Camera, SelfieRequest, Session} from '../../services/api';
import {selfieCaptured} from '../../services/selfie/pendingSelfieSlice';
import {selectServerTime} from '../../services/sync/connectionSlice';
import {radius, spacing, useColors} from '../../theme';
import {CaptureLayout} from './CaptureFrame';
import {useCameraPermission} from './useCameraPermission';

const SELFIE_MAX_EDGE = 1600;

const CameraProblem = ({
  title,
  message,
  action,
}: {
  title: string;
  message: string;
  action: ButtonProps;
}) => (
  <CaptureLayout
    picture={
      <ScrollView contentContainerStyle={styles.problem}>
        <Icon name="camera-off-outline" color="onDarkVariant" size={64} />
        <Text role="heading" variant="headline" color="onDark" isCentered>
          {title}
        </Text>
        <Text color="onDarkVariant" isCentered>
          {message}
        </Text>
      </ScrollView>
    }
    caption="The request is still waiting for you"
    controls={<Button {...action} variant="light" />}
  />
);

export const CameraStep = ({
  session,
  request,
}: {
  session: Session;
  request: SelfieRequest;
}) => {
  const colors = useColors();
  const store = useAppStore();
  const services = useServices();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const cameraRef = useRef<CameraHandle>(null);
  const [camera, setCamera] = useState<Camera>('front');
  const [hasFailed, setHasFailed] = useState(false);
  const [isInterrupted, setIsInterrupted] = useState(false);

  const {isPending: isCapturing, handlePress: captureSelfie} = useAsyncPress(
    async () => {
      const capturedAt = new Date(
        selectServerTime(store.getState()),
      ).toISOString();
      const photoUri = await cameraRef.current?.capturePhoto();
      if (photoUri) {
        services.playHaptic('impact');
        const {uri} = await services.images.resize(photoUri, SELFIE_MAX_EDGE);
        const fileName = await services.files.save(uri);
        const {id: requestId, deadlineAt} = request;
        store.dispatch(
          selfieCaptured({
            requestId,
            deadlineAt,
            leagueId: session.leagueId,
            fileName,
            camera,
            capturedAt,
          }),
        );
      }
    },
  );

  if (permission !== undefined && permission !== 'granted') {
    return (
      <CameraProblem
        title="Camera access is off"
        message="A selfie check needs a live photo, so Sweatproof has to use your camera. Allow it in Settings and come back."
        action={{label: 'Open Settings', onPress: services.openSystemSettings}}
      />
    );
  }
  if (hasFailed) {
    return (
      <CameraProblem
        title="The camera didn’t start"
        message="Try again, or restart Sweatproof if it keeps happening."
        action={{label: 'Try again', onPress: () => setHasFailed(false)}}
      />
    );
  }
  return (
    <CaptureLayout
      picture={
        permission === 'granted' && (
          <services.camera.View
            ref={cameraRef}
            camera={camera}
            isActive={isFocused && isForeground}
            onError={() => setHasFailed(true)}
            onInterruptionChange={setIsInterrupted}
            style={StyleSheet.absoluteFill}
          />
        )
      }
      caption={
        isInterrupted
          ? 'Another app is using the camera. Close it to continue.'
          : `Only ${session.leagueName} will see this`
      }
      controls={
        <>
          <Touchable
            aria-label="Take photo"
            disabled={!permission || isCapturing}
            onPress={captureSelfie}
            style={[styles.shutter, {borderColor: colors.onDark}]}>
            <View
              style={[
                styles.shutterCenter,
                {
                  backgroundColor:
                    colors[isCapturing ? 'onDarkTrack' : 'onDark'],
                },
              ]}
            />
          </Touchable>
          <IconButton
            icon="camera-flip-outline"
            label={
              camera === 'front'
                ? 'Switch to rear camera'
                : 'Switch to front camera'
            }
            color="onDark"
            background="darkControl"
            isDisabled={isCapturing}
            onPress={() => setCamera(camera === 'front' ? 'rear' : 'front')}
            style={styles.flip}
          />
        </>
      }
    />
  );
};

const styles = StyleSheet.create({
  problem: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    padding: 24,
  },
  shutter: {
    alignSelf: 'center',
    padding: 4,
    borderWidth: 4,
    borderRadius: radius.pill,
  },
  shutterCenter: {width: 66, height: 66, borderRadius: radius.pill},
  flip: {position: 'absolute', right: 40, width: 52, height: 52},
});
