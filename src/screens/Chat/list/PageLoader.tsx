import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {Button} from '../../../components';
import {useAppDispatch, useAppSelector} from '../../../core/hooks';
import type {PageDirection} from '../../../services/chat/messageWindow';
import {loadPage} from '../../../services/chat/synchronization';
import {CONTROL_HEIGHT} from '../../../theme';
import {useChat} from '../ChatContext';

interface PageLoaderProps {
  direction: PageDirection;
  cursor: number;
  /** Whether the reader is close to this end of the list. */
  isNear: boolean;
}

/** One end of the list, beyond which more messages exist. */
export const PageLoader = ({direction, cursor, isNear}: PageLoaderProps) => {
  const dispatch = useAppDispatch();
  const {leagueId} = useChat();
  const isOffline = useAppSelector(state => state.connection.isOffline);
  const [failedCursor, setFailedCursor] = useState<number>();

  useEffect(() => {
    if (isNear && !isOffline) {
      setFailedCursor(undefined);
      dispatch(loadPage(leagueId, direction)).catch(() =>
        setFailedCursor(cursor),
      );
    }
  }, [cursor, direction, dispatch, isNear, isOffline, leagueId]);

  return (
    <View style={styles.loader}>
      {isOffline || failedCursor === cursor ? (
        <Button
          label={`Load ${direction} messages`}
          variant="secondary"
          isSmall
          onPress={() => dispatch(loadPage(leagueId, direction))}
        />
      ) : (
        isNear && (
          <ActivityIndicator
            size={20}
            aria-label={`Loading ${direction} messages`}
          />
        )
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  loader: {
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
