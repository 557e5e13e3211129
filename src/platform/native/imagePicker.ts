import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import type {ImagePicker} from '..';

// The library reports failures in the response and never rejects.
function getPickedUri(response: ImagePickerResponse): string | null {
  if (response.didCancel) {
    return null;
  }
  const uri = response.assets?.[0]?.uri;
  if (!uri) {
    throw new Error(
      `The image picker returned no image: errorCode=${response.errorCode}, errorMessage=${response.errorMessage}`,
    );
  }
  return uri;
}

export const imagePicker: ImagePicker = {
  async pickFromLibrary() {
    return getPickedUri(await launchImageLibrary({mediaType: 'photo'}));
  },

  async takePhoto() {
    return getPickedUri(await launchCamera({mediaType: 'photo'}));
  },
};
