export const MembersContainer = () => null;
