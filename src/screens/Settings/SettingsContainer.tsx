export const SettingsContainer = () => null;
