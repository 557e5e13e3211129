import {useImperativeHandle} from 'react';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import type {CameraService, CameraViewProps, PermissionStatus} from '..';

const PERMISSION_STATUSES = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
} satisfies Record<string, PermissionStatus>;

const CameraView = ({
  ref,
  camera,
  isActive,
  onError,
  onInterruptionChange,
  style,
}: CameraViewProps) => {
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const {filePath} = await photoOutput.capturePhotoToFile({}, {});
        return `file://${filePath}`;
      },
    }),
    [photoOutput],
  );

  return (
    <Camera
      device={camera === 'front' ? 'front' : 'back'}
      isActive={isActive}
      outputs={[photoOutput]}
      resizeMode="cover"
      // Android's default SurfaceView ignores rounded corners and transitions.
      implementationMode="compatible"
      onError={onError}
      onInterruptionStarted={() => onInterruptionChange(true)}
      onInterruptionEnded={() => onInterruptionChange(false)}
      style={style}
    />
  );
};

export const cameraService: CameraService = {
  View: CameraView,

  async getPermission() {
    return PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus];
  },

  async requestPermission() {
    return (await VisionCamera.requestCameraPermission())
      ? 'granted'
      : 'denied';
  },
};
