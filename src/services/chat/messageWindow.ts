// Pure updates of the run of messages that the app holds for one league.
import type {LeagueEvent, Message, MessagePage, Quote} from '../api/api.gen';

export interface MessageWindow {
  /** Every visible message between the cursors, oldest first. */
  messages: Message[];
  /** The lowest sequence covered. Null when no older message exists. */
  olderCursor: number | null;
  /** The highest sequence covered. Null when the window follows the latest message. */
  newerCursor: number | null;
  /** Every event up to this sequence has been applied. */
  sequence: number;
  /** Events cannot bring it up to date: it awaits a snapshot and is not stored. */
  isStale: boolean;
}

export type PageDirection = 'older' | 'newer';

export const createWindow = (page: MessagePage): MessageWindow => ({
  messages: page.messages,
  olderCursor: page.hasOlder
    ? (page.messages[0]?.sequence ?? page.sequence + 1)
    : null,
  newerCursor: page.hasNewer ? (page.messages.at(-1)?.sequence ?? 0) : null,
  sequence: page.sequence,
  isStale: false,
});

export const getCursor = (current: MessageWindow, direction: PageDirection) =>
  direction === 'older' ? current.olderCursor : current.newerCursor;

/** Adds the page that was requested from `cursor`, unless that is no longer the window's edge. */
export const addPage = (
  current: MessageWindow,
  direction: PageDirection,
  cursor: number,
  page: MessagePage,
): MessageWindow => {
  if (getCursor(current, direction) !== cursor) {
    return current;
  }
  const added = createWindow(page);
  // Events applied while the page was in transit missed it, so they are replayed.
  const sequence = Math.min(current.sequence, page.sequence);
  return direction === 'older'
    ? {
        ...current,
        sequence,
        olderCursor: added.olderCursor,
        messages: [...added.messages, ...current.messages],
      }
    : {
        ...current,
        sequence,
        newerCursor: added.newerCursor,
        messages: [...current.messages, ...added.messages],
      };
};

export const createQuote = (message: Message): Quote => ({
  id: message.id,
  state: 'visible',
  senderId: message.senderId,
  text: message.text,
  mentions: message.mentions,
  hasImage: message.image !== undefined,
});

const replaceQuotes = (messages: Message[], quote: Quote) =>
  messages.map(message =>
    message.replyTo?.id === quote.id ? {...message, replyTo: quote} : message,
  );

const upsertMessage = (current: MessageWindow, message: Message) => {
  const {messages, olderCursor, newerCursor} = current;
  const {sequence} = message;
  if (sequence < (olderCursor ?? 0) || sequence > (newerCursor ?? Infinity)) {
    return messages;
  }
  return [
    ...messages.filter(other => other.sequence < sequence),
    message,
    ...messages.filter(other => other.sequence > sequence),
  ];
};

const getMessagesAfterEvent = (current: MessageWindow, event: LeagueEvent) => {
  switch (event.type) {
    case 'message.new':
      return upsertMessage(current, event.message);
    case 'message.restored':
      return replaceQuotes(
        upsertMessage(current, event.message),
        createQuote(event.message),
      );
    case 'message.deleted':
      return replaceQuotes(
        current.messages.filter(({id}) => id !== event.messageId),
        {id: event.messageId, state: 'deleted'},
      );
    case 'reaction.changed':
      return current.messages.map(message =>
        message.id === event.messageId
          ? {...message, reactions: event.reactions}
          : message,
      );
    default:
      return current.messages;
  }
};

/** Applies only the event that follows the window's sequence. */
export const applyEvent = (
  current: MessageWindow,
  event: LeagueEvent,
): MessageWindow =>
  event.sequence === current.sequence + 1
    ? {
        ...current,
        messages: getMessagesAfterEvent(current, event),
        sequence: event.sequence,
        // An account's deletion erases its photos and reactions with this one event.
        isStale: current.isStale || event.type === 'member.updated',
      }
    : current;

/** Shows an acknowledged message whose event is still to be applied. */
export const addSentMessage = (
  current: MessageWindow,
  message: Message,
): MessageWindow =>
  message.sequence > current.sequence
    ? {...current, messages: upsertMessage(current, message)}
    : current;

/** Hides the matching messages and their quotes until a snapshot replaces the window. */
export const hideMessages = (
  current: MessageWindow,
  isHidden: (message: Pick<Quote, 'id' | 'senderId'>) => boolean,
): MessageWindow => ({
  ...current,
  messages: current.messages
    .filter(message => !isHidden(message))
    .map(message =>
      message.replyTo && isHidden(message.replyTo)
        ? {...message, replyTo: {id: message.replyTo.id, state: 'hidden'}}
        : message,
    ),
});
