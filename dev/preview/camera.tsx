import {useImperativeHandle} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import type {CameraService, CameraViewProps} from '../../src/platform';
import type {Camera} from '../../src/services/api/api.gen';
import {getCameraPermission, setCameraPermission} from './device';
import {resizeImage} from './images';
import {createParagraph, showSystemSheet} from './systemSheet';

const getSceneUrl = (camera: Camera) => `/${camera}.svg`;

export const capturePhoto = async (camera: Camera) =>
  (await resizeImage(getSceneUrl(camera), Infinity)).uri;

const CameraView = ({ref, camera, style}: CameraViewProps) => {
  useImperativeHandle(ref, () => ({capturePhoto: () => capturePhoto(camera)}));
  return (
    <View testID={`${camera}-camera`} style={style}>
      <Image
        source={{uri: getSceneUrl(camera)}}
        resizeMode="cover"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};

export const cameraService: CameraService = {
  View: CameraView,
  getPermission: async () => getCameraPermission(),
  requestPermission: async () => {
    if (getCameraPermission() === 'undetermined') {
      const action = await showSystemSheet({
        title: 'Camera access',
        content: createParagraph('Sweatproof would like to use the camera.'),
        actions: ["Don't allow", 'Allow'],
      });
      setCameraPermission(action === 'Allow' ? 'granted' : 'denied');
    }
    return getCameraPermission();
  },
};
