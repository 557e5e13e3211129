import ImageResizer from '@bam.tech/react-native-image-resizer';
import FastImage, {type FastImageProps} from 'react-native-fast-image';
import type {AuthenticatedImageProps, ImageService} from '..';

const JPEG_QUALITY = 85;
const ROTATION_DEGREES = 0;
const OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

const AuthenticatedImage = ({
  url,
  accessToken,
  resizeMode,
  onError,
  style,
}: AuthenticatedImageProps) => (
  <FastImage
    source={{uri: url, headers: {Authorization: `Bearer ${accessToken}`}}}
    // Without it, a recycled list row shows the previous row's image.
    recyclingKey={url}
    resizeMode={resizeMode}
    onError={onError}
    // FastImage applies the style to a View but types its radii as numbers.
    style={style as FastImageProps['style']}
  />
);

export const imageService: ImageService = {
  AuthenticatedView: AuthenticatedImage,

  async resize(sourceUri, maxEdge) {
    const {uri, width, height} = await ImageResizer.createResizedImage(
      sourceUri,
      maxEdge,
      maxEdge,
      'JPEG',
      JPEG_QUALITY,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEP_METADATA,
      {mode: 'contain', onlyScaleDown: true},
    );
    return {uri, width, height};
  },

  async clearCache() {
    await Promise.all([
      FastImage.clearMemoryCache(),
      FastImage.clearDiskCache(),
    ]);
  },
};
