export const SelfieCaptureContainer = () => null;
