export const CreateLeagueContainer = () => null;
