export const BlockedUsersContainer = () => null;
