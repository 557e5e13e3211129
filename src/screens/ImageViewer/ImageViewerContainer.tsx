export const ImageViewerContainer = () => null;
