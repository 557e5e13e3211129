export const ProfileContainer = () => null;
