import {millisecondsInMinute} from 'date-fns/constants';
import type {Message} from '../../../services/api';
import type {OutboxEntry} from '../../../services/chat/outboxSlice';

/** A longer pause between two messages of one sender starts a new group. */
const MAX_GROUP_PAUSE = 5 * millisecondsInMinute;

export type RowContent = Message | OutboxEntry;

/**
 * Separators belong to the row below them. The list keeps its position by the
 * first visible row, and a separator moves when older messages load.
 */
export interface Row {
  /** The same before and after the server has acknowledged the message. */
  key: string;
  content: RowContent;
  senderId: string;
  startsDay: boolean;
  startsGroup: boolean;
  endsGroup: boolean;
}

export const isSent = (content: RowContent): content is Message =>
  'id' in content;

interface Timing {
  time: number;
  dayStart: number;
}

// Every new message rebuilds all rows, and parsing dates would dominate that.
const timings = new WeakMap<RowContent, Timing>();

const getTiming = (content: RowContent) => {
  let timing = timings.get(content);
  if (!timing) {
    const date = new Date(content.createdAt);
    timing = {time: date.getTime(), dayStart: date.setHours(0, 0, 0, 0)};
    timings.set(content, timing);
  }
  return timing;
};

/** The rows of `messages`, then those of the user's unsent `entries`. */
export const buildRows = (
  messages: Message[],
  entries: OutboxEntry[],
  userId: string,
  firstUnreadId: string | undefined,
) => {
  const unsentEntries = entries.filter(
    ({clientId}) => !messages.some(message => message.clientId === clientId),
  );
  const rows: Row[] = [];
  let latestDayStart = -Infinity;
  for (const content of [...messages, ...unsentEntries]) {
    const previousRow = rows.at(-1);
    const senderId = isSent(content) ? content.senderId : userId;
    const {time, dayStart} = getTiming(content);
    // An entry can be older than the messages above it.
    const startsDay = dayStart > latestDayStart;
    latestDayStart = Math.max(latestDayStart, dayStart);
    const startsGroup =
      startsDay ||
      previousRow?.senderId !== senderId ||
      time - getTiming(previousRow.content).time > MAX_GROUP_PAUSE ||
      (isSent(content) && content.id === firstUnreadId);
    if (previousRow) {
      previousRow.endsGroup = startsGroup;
    }
    const key = `${senderId} ${content.clientId}`;
    rows.push({
      key,
      content,
      senderId,
      startsDay,
      startsGroup,
      endsGroup: true,
    });
  }
  return rows;
};
