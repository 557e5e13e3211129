export const EditProfileContainer = () => null;
