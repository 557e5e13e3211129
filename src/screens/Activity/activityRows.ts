import {isSameDay} from 'date-fns/isSameDay';
import type {ActivityItem, Selfie} from '../../services/api';

export type ActivityRow =
  | {type: 'day'; key: string; instant: string}
  | {type: 'selfie'; key: string; selfie: Selfie}
  /** Consecutive events of a day share one card, whose ends these flags mark. */
  | {
      type: 'event';
      key: string;
      item: ActivityItem;
      isFirst: boolean;
      isLast: boolean;
    };

const isOnSameDay = (item: ActivityItem, other: ActivityItem | undefined) =>
  other !== undefined && isSameDay(item.createdAt, other.createdAt);

const sharesCard = (item: ActivityItem, other: ActivityItem | undefined) =>
  isOnSameDay(item, other) && !other?.selfie;

export const buildActivityRows = (items: ActivityItem[]) =>
  items.flatMap((item, index): ActivityRow[] => {
    const [previous, next] = [items[index - 1], items[index + 1]];
    const row: ActivityRow = item.selfie
      ? {type: 'selfie', key: item.id, selfie: item.selfie}
      : {
          type: 'event',
          key: item.id,
          item,
          isFirst: !sharesCard(item, previous),
          isLast: !sharesCard(item, next),
        };
    return isOnSameDay(item, previous)
      ? [row]
      : [{type: 'day', key: `day:${item.id}`, instant: item.createdAt}, row];
  });
