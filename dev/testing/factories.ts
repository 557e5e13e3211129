import type {
  Dashboard,
  Home,
  League,
  Person,
  Progress,
  Selfie,
  Session,
  User,
  Week,
} from '../../src/services/api';

export const LEAGUE_ID = '00000000-0000-7000-8000-00000000a001';
export const MAYA = {
  id: '00000000-0000-7000-8000-000000000001',
  status: 'active',
  displayName: 'Maya',
} satisfies Person;
export const JONAS = {
  id: '00000000-0000-7000-8000-000000000002',
  status: 'active',
  displayName: 'Jonas',
} satisfies Person;

export const getTimeInMinutes = (minuteCount: number) =>
  new Date(Date.now() + minuteCount * 60_000).toISOString();

/** An unsigned JWT with the claims that the app reads. */
export const createAccessToken = (userId: string, validDayCount = 90) => {
  const claims = {
    sub: userId,
    exp: Math.floor(Date.now() / 1000) + validDayCount * 86_400,
  };
  return `e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
};

export const createUser = (overrides: Partial<User> = {}): User => ({
  id: MAYA.id,
  displayName: MAYA.displayName,
  createdAt: '2026-06-01T08:00:00Z',
  lastSeenIntroVersion: '1.0.0',
  workoutNotif: true,
  blockedIds: [],
  visibilityVersion: 1,
  ...overrides,
});

export const createLeague = (overrides: Partial<League> = {}): League => ({
  id: LEAGUE_ID,
  name: 'Dawn Patrol',
  ownerId: MAYA.id,
  weeklyGoal: 3,
  allowExtra: false,
  weekStartDay: 1,
  timezone: 'UTC',
  memberLimit: 20,
  memberCount: 2,
  createdAt: '2026-06-01T08:00:00Z',
  role: 'owner',
  chatAlertMode: 'all',
  inviteCode: 'K7M2QX',
  inviteExpiresAt: getTimeInMinutes(7 * 24 * 60),
  inviteUrl: 'https://sweatproof.test/invite/K7M2QX',
  ...overrides,
});

export const createWeek = (overrides: Partial<Week> = {}): Week => ({
  key: '2027-W01',
  startsAt: '2027-01-04T00:00:00Z',
  endsAt: '2027-01-11T00:00:00Z',
  firstDate: '2027-01-04',
  lastDate: '2027-01-10',
  ...overrides,
});

export const createProgress = (
  overrides: Partial<Progress> = {},
): Progress => ({
  count: 0,
  goal: 3,
  pendingCount: 0,
  extraCount: 0,
  extraPending: false,
  goalMet: false,
  away: false,
  ...overrides,
});

/** Maya's open session. */
export const createSession = (overrides: Partial<Session> = {}): Session => ({
  id: 'session-1',
  leagueId: LEAGUE_ID,
  leagueName: 'Dawn Patrol',
  userId: MAYA.id,
  member: MAYA,
  startedAt: getTimeInMinutes(0),
  requestWindowEndsAt: getTimeInMinutes(30),
  state: 'open',
  weekKey: '2027-W01',
  isExtra: false,
  canRequest: false,
  hasRequested: false,
  ...overrides,
});

/** Maya's session, whose selfie Jonas has just requested. */
export const createRequestedSession = (overrides: Partial<Session> = {}) =>
  createSession({
    state: 'requested',
    request: {
      id: 'request-1',
      sessionId: 'session-1',
      requesterId: JONAS.id,
      requester: JONAS,
      createdAt: getTimeInMinutes(0),
      deadlineAt: getTimeInMinutes(15),
    },
    ...overrides,
  });

/** Jonas's selfie, which awaits Maya's review. */
export const createSelfie = (overrides: Partial<Selfie> = {}): Selfie => ({
  id: 'selfie-1',
  sessionId: 'session-1',
  userId: JONAS.id,
  imageId: 'image-1',
  image: {
    id: 'image-1',
    url: '/images/image-1',
    thumbnailUrl: '/images/image-1?thumbnail=true',
    width: 1200,
    height: 1600,
  },
  camera: 'front',
  capturedAt: getTimeInMinutes(0),
  uploadedAt: getTimeInMinutes(0),
  autoApprovesAt: getTimeInMinutes(24 * 60),
  canReview: true,
  commentCount: 0,
  session: createRequestedSession({
    state: 'submitted',
    userId: JONAS.id,
    member: JONAS,
    selfieId: 'selfie-1',
  }),
  ...overrides,
});

export const createDashboard = (
  overrides: Partial<Dashboard> = {},
): Dashboard => ({
  league: createLeague(),
  week: createWeek(),
  daysLeft: 3,
  progress: createProgress(),
  streak: 0,
  days: Array.from({length: 7}, (_, index) => ({
    date: `2027-01-${String(4 + index).padStart(2, '0')}`,
    isToday: index === 4,
    sessions: [],
  })),
  standings: [MAYA, JONAS].map(member => ({
    member,
    progress: createProgress(),
    streak: 0,
  })),
  canStart: true,
  openSessions: [],
  pendingReviews: [],
  awayWeeks: [{week: createWeek(), away: false}],
  sequence: 2,
  ...overrides,
});

export const createHome = (dashboards: Dashboard[]): Home => ({
  leagues: dashboards.map(({league, week, daysLeft, progress, sequence}) => ({
    league,
    week,
    daysLeft,
    progress,
    sequence,
  })),
  activeSession: dashboards[0]?.activeSession,
  openSessions: dashboards.flatMap(dashboard => dashboard.openSessions),
  pendingReviews: dashboards.flatMap(dashboard => dashboard.pendingReviews),
});

/** What the app reads at launch, for Maya in the league of `dashboard`. */
export const createRoutes = (dashboard = createDashboard()) => {
  const {league, week, standings, sequence} = dashboard;
  const readState = {
    leagueId: league.id,
    lastReadSequence: sequence,
    unreadCount: 0,
    sequence,
  };
  return {
    'GET /me': createUser(),
    'GET /me/read-states': {readStates: [readState]},
    'GET /leagues': createHome([dashboard]),
    [`GET /leagues/${league.id}`]: dashboard,
    [`GET /leagues/${league.id}/activity`]: {week, items: []},
    [`GET /leagues/${league.id}/events`]: {events: [], sequence},
    [`GET /leagues/${league.id}/messages`]: {
      messages: [],
      hasOlder: false,
      hasNewer: false,
      readState,
      sequence,
    },
    [`GET /leagues/${league.id}/members`]: {
      members: standings.map(({member}) => ({
        person: member,
        role: member.id === league.ownerId ? 'owner' : 'member',
        joinedAt: league.createdAt,
      })),
    },
  };
};
