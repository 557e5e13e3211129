export const DeleteAccountContainer = () => null;
