export const WhatsNewContainer = () => null;
