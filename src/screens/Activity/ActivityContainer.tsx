export const ActivityContainer = () => null;
