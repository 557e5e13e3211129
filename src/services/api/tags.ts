/**
 * - `Me`: the user's own account.
 * - `League`: with an id, what belongs to that league.
 * - `AnyLeague`: what spans leagues, or whose league is not known in advance.
 */
export const TAG_TYPES = ['Me', 'League', 'AnyLeague'] as const;

/** The `AnyLeague` queries other than Home. */
export const DETAIL_TAG = {type: 'AnyLeague', id: 'detail'} as const;

export const getLeagueTag = (leagueId: string) =>
  ({type: 'League', id: leagueId}) as const;

/** The tags that a change in one league invalidates. */
export const listLeagueTags = (leagueId: string) => [
  getLeagueTag(leagueId),
  'AnyLeague' as const,
];
