export const LeagueContainer = () => null;
