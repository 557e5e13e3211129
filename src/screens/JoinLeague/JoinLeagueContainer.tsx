export const JoinLeagueContainer = () => null;
