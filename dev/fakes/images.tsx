import {useImperativeHandle} from 'react';
import {Image, View} from 'react-native';
import type {
  AuthenticatedImageProps,
  CameraService,
  CameraViewProps,
  ImagePicker,
  ImageService,
  PermissionStatus,
} from '../../src/platform';

const FakeCameraView = ({ref, camera, style}: CameraViewProps) => {
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => `file:///tmp/${camera}.jpg`,
  }));
  return <View testID={`${camera}-camera`} style={style} />;
};

export interface FakeCamera extends CameraService {
  permission: PermissionStatus;
  /** The user's answer when an undetermined permission is requested. */
  promptResult: PermissionStatus;
}

export const createFakeCamera = (): FakeCamera => {
  const camera: FakeCamera = {
    permission: 'granted',
    promptResult: 'granted',
    View: FakeCameraView,
    getPermission: async () => camera.permission,
    requestPermission: async () => {
      if (camera.permission === 'undetermined') {
        camera.permission = camera.promptResult;
      }
      return camera.permission;
    },
  };
  return camera;
};

export interface FakeImagePicker extends ImagePicker {
  /** What both methods resolve to. Null simulates cancellation. */
  pickedUri: string | null;
}

export const createFakeImagePicker = (): FakeImagePicker => {
  const imagePicker: FakeImagePicker = {
    pickedUri: 'file:///tmp/picked.jpg',
    pickFromLibrary: async () => imagePicker.pickedUri,
    takePhoto: async () => imagePicker.pickedUri,
  };
  return imagePicker;
};

const FakeAuthenticatedView = ({url, onError}: AuthenticatedImageProps) => (
  <Image testID="authenticated-image" source={{uri: url}} onError={onError} />
);

export interface FakeImages extends ImageService {
  clearCacheCount: number;
}

export const createFakeImages = (): FakeImages => {
  const images: FakeImages = {
    clearCacheCount: 0,
    resize: async (uri, maxEdge) => ({
      uri,
      width: maxEdge * 0.75,
      height: maxEdge,
    }),
    AuthenticatedView: FakeAuthenticatedView,
    clearCache: async () => {
      images.clearCacheCount += 1;
    },
  };
  return images;
};
