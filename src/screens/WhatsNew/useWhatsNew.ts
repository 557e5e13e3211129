/** Opens the introduction once after an update. */
export const useWhatsNew = () => {};
