export const MemberProfileContainer = () => null;
