export const SelfieRequestBanner = () => null;
