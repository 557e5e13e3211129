import {getStateFromPath, type PathConfigMap} from '@react-navigation/native';

const PREFIX = 'sweatproof://';

type LinkParams = {
  invite: {code: string};
  league: {leagueId: string};
  message: {leagueId: string; messageId: string};
  request: {requestId: string};
  selfie: {selfieId: string};
};

export type DeepLink = {
  [Name in keyof LinkParams]: {name: Name; params: LinkParams[Name]};
}[keyof LinkParams];

const screens: PathConfigMap<LinkParams> = {
  invite: 'invite/:code',
  league: 'leagues/:leagueId',
  message: 'leagues/:leagueId/messages/:messageId',
  request: 'requests/:requestId',
  selfie: 'selfies/:selfieId',
};

/** Returns null for a URL that names nothing in the app. */
export const parseDeepLink = (url: string): DeepLink | null => {
  if (!url.toLowerCase().startsWith(PREFIX)) {
    return null;
  }
  // Dropping the query keeps it from overriding the path's parameters.
  const path = url.slice(PREFIX.length).replace(/[?#].*/, '');
  const route = getStateFromPath<LinkParams>(path, {screens})?.routes[0];
  return route ? ({name: route.name, params: route.params} as DeepLink) : null;
};
