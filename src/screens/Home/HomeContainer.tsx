export const HomeContainer = () => null;
