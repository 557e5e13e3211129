export const SelfieDetailContainer = () => null;
