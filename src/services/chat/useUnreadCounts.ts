const NO_COUNTS: Record<string, number> = {};

/** Unread message counts by league id. */
export const useUnreadCounts = () => NO_COUNTS;
