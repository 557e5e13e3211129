import type {Reactions} from '../api/api.gen';

const removeSelectors = (emoji: string) => emoji.replaceAll('\uFE0F', '');

/** The key under which `reactions` has `emoji`, with or without U+FE0F. */
const findReactionKey = (reactions: Reactions, emoji: string) =>
  Object.keys(reactions).find(
    key => removeSelectors(key) === removeSelectors(emoji),
  ) ?? emoji;

/** The server's reactions with the user's unconfirmed changes, the most frequent first. */
export const applyPendingReactions = (
  reactions: Reactions,
  pending: Record<string, boolean> | undefined,
  userId: string,
) => {
  const result = {...reactions};
  Object.entries(pending ?? {}).forEach(([emoji, isAdded]) => {
    const key = findReactionKey(result, emoji);
    const otherIds = (result[key] ?? []).filter(id => id !== userId);
    result[key] = isAdded ? [...otherIds, userId] : otherIds;
  });
  return Object.fromEntries(
    Object.entries(result)
      .filter(([, userIds]) => userIds.length > 0)
      .sort(
        ([firstEmoji, firstIds], [secondEmoji, secondIds]) =>
          secondIds.length - firstIds.length ||
          (firstEmoji < secondEmoji ? -1 : 1),
      ),
  );
};

export const hasReacted = (
  reactions: Reactions,
  emoji: string,
  userId: string,
) => reactions[findReactionKey(reactions, emoji)]?.includes(userId) ?? false;
