export const PastWeekContainer = () => null;
