export const ProfileSetupContainer = () => null;
