import type {
  LeagueEvent,
  Message,
  MessageInput,
  MessagePage,
  Person,
  ReadState,
} from '../../src/services/api';
import {Failure, type RecordedRequest, type Route} from './apiServer';
import {LEAGUE_ID, MAYA} from './factories';

/** The sequence of `createDashboard()`. */
const INITIAL_SEQUENCE = 2;

type LogEntry = {
  type: 'message.new' | 'message.deleted' | 'reaction.changed';
  messageId: string;
};

type PageQuery = Partial<
  Record<'before' | 'after' | 'around' | 'aroundUnread' | 'limit', unknown>
>;

/** One league's chat as the server shows it to Maya. Writes return their live event. */
export class FakeChat {
  /** The visible messages, without their quotes. */
  messages: Message[] = [];
  lastReadSequence = INITIAL_SEQUENCE;
  private readonly log: LogEntry[] = [];

  get sequence() {
    return INITIAL_SEQUENCE + this.log.length;
  }

  send(sender: Person, text: string, fields: Partial<Message> = {}) {
    const sequence = this.sequence + 1;
    const message: Message = {
      id: `message-${sequence}`,
      leagueId: LEAGUE_ID,
      sequence,
      clientId: `client-${sequence}`,
      senderId: sender.id,
      text,
      mentionIds: [],
      mentions: [],
      reactions: {},
      createdAt: new Date().toISOString(),
      ...fields,
    };
    this.messages.push(message);
    const event = this.append({type: 'message.new', messageId: message.id});
    return {...event, message: this.render(message)};
  }

  /** Maya's send. A repeated client id returns the first message. */
  accept({text, clientId, replyToId, mentions = []}: MessageInput) {
    const message =
      this.messages.find(candidate => candidate.clientId === clientId) ??
      this.send(MAYA, text, {clientId, replyToId, mentions}).message;
    return {clientId, message: this.render(message)};
  }

  delete(messageId: string) {
    this.messages = this.messages.filter(({id}) => id !== messageId);
    return this.append({type: 'message.deleted', messageId});
  }

  setReactions(messageId: string, reactions: Message['reactions']) {
    this.messages = this.messages.map(message =>
      message.id === messageId ? {...message, reactions} : message,
    );
    return this.append({type: 'reaction.changed', messageId});
  }

  getReadState(): ReadState {
    return {
      leagueId: LEAGUE_ID,
      lastReadSequence: this.lastReadSequence,
      unreadCount: this.listUnread().length,
      sequence: this.sequence,
    };
  }

  /** Returns undefined when `around` is not a visible message. */
  getPage(query: PageQuery = {}): MessagePage | undefined {
    const {messages} = this;
    const limit = Number(query.limit ?? 50);
    const countBelow = (sequence: number) =>
      messages.filter(message => message.sequence < sequence).length;
    const center = query.aroundUnread
      ? this.listUnread()[0]
      : messages.find(({id}) => id === query.around);
    if (query.around && !center) {
      return undefined;
    }
    let end = countBelow(Number(query.before ?? Infinity));
    let start = Math.max(end - limit, 0);
    if (center || query.after !== undefined) {
      start = center
        ? Math.max(countBelow(center.sequence) - Math.floor(limit / 2), 0)
        : countBelow(Number(query.after) + 1);
      end = start + limit;
    }
    return {
      messages: messages.slice(start, end).map(message => this.render(message)),
      hasOlder: start > 0,
      hasNewer: end < messages.length,
      readState: this.getReadState(),
      sequence: this.sequence,
    };
  }

  /** The events after a sequence, with their current content. */
  listEvents(after: number, limit = 100) {
    return this.log
      .map((entry, index) =>
        this.renderEvent(entry, INITIAL_SEQUENCE + index + 1),
      )
      .filter(({sequence}) => sequence > after)
      .slice(0, limit);
  }

  createRoutes(): Record<string, Route> {
    const path = `/leagues/${LEAGUE_ID}`;
    return {
      'GET /me/read-states': () => ({readStates: [this.getReadState()]}),
      [`GET ${path}/messages`]: ({query}: RecordedRequest) =>
        this.getPage(query) ?? new Failure(404, 'not_found'),
      [`POST ${path}/messages`]: ({body}: RecordedRequest) =>
        this.accept(body as MessageInput),
      [`GET ${path}/events`]: ({query}: RecordedRequest) => ({
        events: this.listEvents(Number(query.after)),
        sequence: this.sequence,
      }),
      [`PUT ${path}/read`]: ({body}: RecordedRequest) => {
        this.lastReadSequence = (body as {sequence: number}).sequence;
        return this.getReadState();
      },
    };
  }

  private listUnread() {
    return this.messages.filter(
      ({sequence, senderId}) =>
        sequence > this.lastReadSequence && senderId !== MAYA.id,
    );
  }

  private append(entry: LogEntry) {
    this.log.push(entry);
    return this.renderEvent(entry, this.sequence);
  }

  private render(message: Message): Message {
    if (!message.replyToId) {
      return message;
    }
    const original = this.messages.find(({id}) => id === message.replyToId);
    return {
      ...message,
      replyTo: original
        ? {
            id: original.id,
            state: 'visible',
            senderId: original.senderId,
            text: original.text,
          }
        : {id: message.replyToId, state: 'deleted'},
    };
  }

  private renderEvent(
    {type, messageId}: LogEntry,
    sequence: number,
  ): LeagueEvent {
    const position = {leagueId: LEAGUE_ID, sequence};
    const message = this.messages.find(({id}) => id === messageId);
    if (type === 'message.deleted') {
      return {...position, type, messageId};
    }
    if (!message) {
      return {...position, type: 'event.hidden'};
    }
    return type === 'message.new'
      ? {...position, type, message: this.render(message)}
      : {...position, type, messageId, reactions: message.reactions};
  }
}
