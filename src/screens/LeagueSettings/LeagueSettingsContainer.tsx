export const LeagueSettingsContainer = () => null;
