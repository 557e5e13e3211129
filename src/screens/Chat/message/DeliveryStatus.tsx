import {StyleSheet, View} from 'react-native';
import {Button, ErrorText, Icon, Text} from '../../../components';
import {useAppDispatch} from '../../../core/hooks';
import {describeError} from '../../../services/api';
import {
  messageRetried,
  type OutboxEntry,
} from '../../../services/chat/outboxSlice';
import {useChat} from '../ChatContext';

export const DeliveryStatus = ({entry}: {entry: OutboxEntry}) => {
  const dispatch = useAppDispatch();
  const {confirmDiscard} = useChat();
  const {clientId, error} = entry;
  if (!error) {
    return (
      <View style={styles.status}>
        <Icon name="clock-outline" color="onSurfaceVariant" size={13} />
        <Text variant="caption" color="onSurfaceVariant" style={styles.text}>
          Sending
        </Text>
      </View>
    );
  }
  return (
    <>
      <ErrorText
        style={styles.error}>{`Not sent. ${describeError(error)}`}</ErrorText>
      <View style={styles.buttons}>
        <Button
          label="Delete"
          variant="dangerSecondary"
          isSmall
          onPress={() => confirmDiscard(clientId)}
        />
        <Button
          label="Retry"
          icon="refresh"
          variant="secondary"
          isSmall
          onPress={() => dispatch(messageRetried(clientId))}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  status: {flexDirection: 'row', alignItems: 'center', gap: 3, marginTop: 2},
  text: {fontSize: 12},
  error: {marginTop: 4, textAlign: 'right'},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    marginVertical: 6,
  },
});
