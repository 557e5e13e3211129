import {render} from '@testing-library/react-native';
import {createRef} from 'react';
import {Camera, usePhotoOutput, VisionCamera} from 'react-native-vision-camera';
import {cameraService} from './camera';

const mockPhotoOutput = {
  capturePhotoToFile: async () => ({filePath: '/tmp/photo.jpg'}),
};

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {FHD_4_3: {width: 1440, height: 1920}},
  usePhotoOutput: jest.fn(() => mockPhotoOutput),
  VisionCamera: {requestCameraPermission: jest.fn()},
}));

function renderCamera(props) {
  const ref = createRef();
  render(<cameraService.View ref={ref} camera="front" isActive {...props} />);
  return {handle: ref.current, cameraProps: Camera.mock.lastCall[0]};
}

test.each([
  ['front', 'front'],
  ['rear', 'back'],
])('shows the %s camera', (camera, expectedDevice) => {
  expect(renderCamera({camera}).cameraProps.device).toBe(expectedDevice);
});

test('attaches a JPEG output, since iOS defaults to HEIC', () => {
  const {cameraProps} = renderCamera();

  expect(usePhotoOutput.mock.lastCall[0].containerFormat).toBe('jpeg');
  expect(cameraProps.outputs).toEqual([mockPhotoOutput]);
});

test("converts a photo's path to a file URI", async () => {
  const {handle} = renderCamera();

  expect(await handle.capturePhoto()).toBe('file:///tmp/photo.jpg');
});

test('reports a session error', () => {
  const onError = jest.fn();
  const error = new Error('Camera is in use');

  renderCamera({onError}).cameraProps.onError(error);

  expect(onError).toHaveBeenCalledWith(error);
});

test('reports the start and the end of an interruption', () => {
  const onInterruptionChange = jest.fn();
  const {cameraProps} = renderCamera({onInterruptionChange});

  cameraProps.onInterruptionStarted('video-device-in-use-by-another-client');
  cameraProps.onInterruptionEnded();

  expect(onInterruptionChange.mock.calls).toEqual([[true], [false]]);
});

test.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('maps the permission status %s to %s', async (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;

  expect(await cameraService.getPermission()).toBe(expected);
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('maps the prompt result %s to %s', async (isGranted, expected) => {
  VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);

  expect(await cameraService.requestPermission()).toBe(expected);
});
