import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useRef, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {ActivityIndicator} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  Avatar,
  Button,
  IconButton,
  Text,
  useContentPadding,
  useRefreshControl,
} from '../../components';
import {useServerTime} from '../../hooks/useServerTime';
import {useUserId} from '../../hooks/useUserId';
import {api, type Comment} from '../../services/api';
import {spacing} from '../../theme';
import {formatName, formatSubject} from '../../utils/text';
import {formatTimestamp} from '../../utils/time';
import {CommentComposer} from './CommentComposer';

const CommentRow = ({
  comment,
  onOpenMenu,
}: {
  comment: Comment;
  onOpenMenu(): void;
}) => {
  const viewerId = useUserId();
  const now = useServerTime(60_000);
  return (
    <View style={styles.comment}>
      <Avatar person={comment.author} size={34} />
      <View style={styles.fill}>
        <Text variant="caption" color="onSurfaceVariant">
          {formatSubject(comment.author, viewerId)} ·{' '}
          {formatTimestamp(comment.createdAt, now)}
        </Text>
        <Text isUserText>{comment.text}</Text>
      </View>
      <IconButton
        icon="dots-horizontal"
        label={`Actions for ${formatName(comment.author)}’s comment`}
        color="onSurfaceVariant"
        onPress={onOpenMenu}
      />
    </View>
  );
};

interface CommentListProps {
  selfieId: string;
  header: ReactElement;
  onRefresh(): unknown;
  onOpenMenu(comment: Comment): void;
}

/** The selfie's comments below `header`, and the composer. */
export const CommentList = ({
  selfieId,
  header,
  onRefresh,
  onOpenMenu,
}: CommentListProps) => {
  const insets = useSafeAreaInsets();
  const padding = useContentPadding();
  const listRef = useRef<FlashListRef<Comment>>(null);
  const query = api.useListCommentPagesInfiniteQuery({selfieId});
  const refreshControl = useRefreshControl(() =>
    Promise.all([onRefresh(), query.refetch()]),
  );

  const showNewestComment = async () => {
    await query.refetch();
    listRef.current?.scrollToEnd();
  };

  const renderFooter = () => {
    if (query.isError && (!query.currentData || query.hasNextPage)) {
      return (
        <Button
          label="Comments didn’t load. Retry"
          variant="neutral"
          isSmall
          onPress={query.refetch}
        />
      );
    }
    return query.isLoading || query.isFetchingNextPage ? (
      <ActivityIndicator aria-label="Loading comments" />
    ) : null;
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}>
      <FlashList
        ref={listRef}
        data={query.currentData?.pages.flatMap(page => page.comments)}
        renderItem={({item}) => (
          <CommentRow comment={item} onOpenMenu={() => onOpenMenu(item)} />
        )}
        keyExtractor={comment => comment.id}
        ListHeaderComponent={header}
        ListEmptyComponent={
          query.currentData ? (
            <Text
              variant="caption"
              color="onSurfaceVariant"
              isCentered
              style={styles.empty}>
              No comments yet. Say something nice.
            </Text>
          ) : null
        }
        ListFooterComponent={renderFooter()}
        onEndReached={() =>
          query.hasNextPage && !query.isFetching && query.fetchNextPage()
        }
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={{...padding, paddingBottom: spacing.gap}}
      />
      <CommentComposer selfieId={selfieId} onSent={showNewestComment} />
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  comment: {
    flexDirection: 'row',
    gap: spacing.gap,
    paddingVertical: 6,
    paddingLeft: 8,
  },
  empty: {marginTop: spacing.gap},
});
