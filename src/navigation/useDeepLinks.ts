/** Opens links and notification taps. `canOpen` is false until the tabs are mounted. */
export const useDeepLinks = (_canOpen: boolean) => {};
