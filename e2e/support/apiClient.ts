import {randomUUID} from 'node:crypto';
import type {APIRequestContext} from '@playwright/test';
import {version} from '../../package.json';
import type {
  Comment,
  Credentials,
  Dashboard,
  Home,
  Image,
  League,
  LeagueInput,
  MessageInput,
  MessageReceipt,
  ReviewInput,
  Selfie,
  Session,
  SignInInput,
  User,
  WorkoutKind,
} from '../../src/services/api/api.gen';
import {TIME_ZONE} from './server';

type RequestOptions = Parameters<APIRequestContext['fetch']>[1];

interface Duration {
  days?: number;
  hours?: number;
  minutes?: number;
  seconds?: number;
}

/** One test's server. Every method throws on an error status. */
export class ServerClient {
  constructor(
    readonly url: string,
    private readonly request: APIRequestContext,
  ) {}

  async send<Result>(method: string, path: string, options?: RequestOptions) {
    const response = await this.fetchResponse(path, {method, ...options});
    return (response.status() === 204 ? null : await response.json()) as Result;
  }

  async getTime() {
    return new Date((await this.send<{now: string}>('GET', '/dev/clock')).now);
  }

  /** Resolves once the deadlines that passed have been applied. */
  async advanceClock({
    days = 0,
    hours = 0,
    minutes = 0,
    seconds = 0,
  }: Duration) {
    await this.send('POST', '/dev/clock', {
      data: {seconds: ((days * 24 + hours) * 60 + minutes) * 60 + seconds},
    });
  }

  /** A drawn JPEG, in the form that uploads and file choosers take. */
  async getSamplePhoto() {
    const buffer = await (await this.fetchResponse('/dev/photo')).body();
    return {name: 'photo.jpg', mimeType: 'image/jpeg', buffer};
  }

  /** Signs in without completing the profile. One name is one account. */
  async signIn(name: string) {
    const data = await this.send<SignInInput>('GET', '/dev/sign-in-input', {
      params: {name},
    });
    const {user, accessToken} = await this.send<Credentials>(
      'POST',
      '/auth/provider',
      {data},
    );
    return new UserClient(this, user.id, name, accessToken);
  }

  /** Signs in, completes the profile and marks "What's new" as seen. */
  async createUser(name: string) {
    const user = await this.signIn(name);
    await user.send<User>('PATCH', '/me', {
      displayName: name,
      lastSeenIntroVersion: version,
    });
    return user;
  }

  private fetchResponse(path: string, options?: RequestOptions) {
    return this.request.fetch(this.url + path, {
      failOnStatusCode: true,
      ...options,
    });
  }
}

/** Calls the API as one user, to arrange a test's state. */
export class UserClient {
  constructor(
    private readonly server: ServerClient,
    readonly id: string,
    readonly name: string,
    readonly accessToken: string,
  ) {}

  send<Result>(method: string, path: string, data?: object) {
    return this.sendAuthorized<Result>(method, path, {data});
  }

  /** Creates "Dawn Patrol" with a goal of 3 and no extras, unless overridden. */
  async createLeague({
    members = [],
    ...input
  }: Partial<LeagueInput> & {members?: UserClient[]} = {}) {
    const league = await this.send<League>('POST', '/leagues', {
      name: 'Dawn Patrol',
      weeklyGoal: 3,
      allowExtra: false,
      weekStartDay: 1,
      timezone: TIME_ZONE,
      ...input,
    });
    for (const member of members) {
      await member.joinLeague(league);
    }
    return league;
  }

  /** `league` must be the owner's view, which has the invite code. */
  joinLeague(league: League) {
    return this.send<League>('POST', '/leagues/join', {
      code: league.inviteCode,
    });
  }

  getHome() {
    return this.send<Home>('GET', '/leagues');
  }

  async findLeague(name: string) {
    const {leagues} = await this.getHome();
    const summary = leagues.find(({league}) => league.name === name);
    if (!summary) {
      throw new Error(`${this.name} has no league named ${name}`);
    }
    return summary.league;
  }

  getDashboard(league: League) {
    return this.send<Dashboard>('GET', `/leagues/${league.id}`);
  }

  startSession(league: League, kind?: WorkoutKind) {
    return this.send<Session>('POST', `/leagues/${league.id}/sessions`, {
      clientId: randomUUID(),
      kind,
    });
  }

  requestSelfie(session: Session) {
    return this.send<Session>('POST', `/sessions/${session.id}/requests`);
  }

  /** `session` is the result of `requestSelfie`. */
  async submitSelfie(session: Session) {
    const path = `/requests/${session.request?.id}/selfie`;
    return this.sendAuthorized<Selfie>('POST', path, {
      multipart: {
        camera: 'front',
        capturedAt: (await this.server.getTime()).toISOString(),
        image: await this.server.getSamplePhoto(),
      },
    });
  }

  reviewSelfie(selfie: Selfie, input: ReviewInput = {decision: 'approve'}) {
    return this.send<Selfie>('POST', `/selfies/${selfie.id}/review`, input);
  }

  createComment(selfie: Selfie, text: string) {
    return this.send<Comment>('POST', `/selfies/${selfie.id}/comments`, {
      clientId: randomUUID(),
      text,
    });
  }

  async uploadChatImage(league: League) {
    return this.sendAuthorized<Image>('POST', `/leagues/${league.id}/images`, {
      multipart: {image: await this.server.getSamplePhoto()},
    });
  }

  async sendMessage(
    league: League,
    text: string,
    input: Partial<MessageInput> = {},
  ) {
    const receipt = await this.send<MessageReceipt>(
      'POST',
      `/leagues/${league.id}/messages`,
      {clientId: randomUUID(), text, ...input},
    );
    return receipt.message!;
  }

  private sendAuthorized<Result>(
    method: string,
    path: string,
    options: RequestOptions,
  ) {
    return this.server.send<Result>(method, path, {
      headers: {Authorization: `Bearer ${this.accessToken}`},
      ...options,
    });
  }
}
