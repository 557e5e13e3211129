import {useEffect, useEffectEvent, useState} from 'react';
import {Image, type ImageStyle, type StyleProp} from 'react-native';
import type {
  AuthenticatedImageProps,
  ImagePicker,
  ImageService,
  LocalImage,
} from '../../src/platform';

const JPEG_QUALITY = 0.8;

export const resizeImage = async (
  uri: string,
  maxEdge: number,
): Promise<LocalImage> => {
  const image = Object.assign(document.createElement('img'), {src: uri});
  await image.decode();
  const scale = Math.min(1, maxEdge / Math.max(image.width, image.height));
  const width = Math.round(image.width * scale);
  const height = Math.round(image.height * scale);
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  return {uri: canvas.toDataURL('image/jpeg', JPEG_QUALITY), width, height};
};

/** Object URLs by image URL. */
const downloads = new Map<string, Promise<string>>();

const downloadImage = async (url: string, accessToken: string) => {
  const response = await fetch(url, {
    headers: {Authorization: `Bearer ${accessToken}`},
    cache: 'no-store',
  });
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return URL.createObjectURL(await response.blob());
};

const AuthenticatedView = ({
  url,
  accessToken,
  resizeMode,
  onError,
  style,
}: AuthenticatedImageProps) => {
  const [loaded, setLoaded] = useState<{url: string; uri: string}>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    const download = downloads.get(url) ?? downloadImage(url, accessToken);
    downloads.set(url, download);
    download.then(
      uri => isCurrent && setLoaded({url, uri}),
      () => {
        downloads.delete(url);
        if (isCurrent) {
          reportError();
        }
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [url, accessToken]);

  const uri = loaded?.url === url ? loaded.uri : undefined;
  return (
    <Image
      testID={uri ? 'loaded-image' : 'loading-image'}
      source={{uri}}
      resizeMode={resizeMode}
      style={style as StyleProp<ImageStyle>}
    />
  );
};

export const images: ImageService = {
  resize: resizeImage,
  AuthenticatedView,
  clearCache: async () => downloads.clear(),
};

export const pickImageFile: ImagePicker['pickFromLibrary'] = () =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? URL.createObjectURL(file) : null);
    };
    input.oncancel = () => resolve(null);
    input.click();
  });
