import {millisecondsInMinute} from 'date-fns/constants';
import {StyleSheet, View} from 'react-native';
import {Badge, Text} from '../../../components';
import {useServerTime} from '../../../hooks/useServerTime';
import {spacing, useColors} from '../../../theme';
import {formatCount} from '../../../utils/text';
import {formatDay} from '../../../utils/time';
import {CHAT_MARGIN} from '../metrics';

/** The server stops counting above this. */
const MAX_EXACT_COUNT = 99;

export const DaySeparator = ({instant}: {instant: string}) => (
  <View accessible role="heading" style={styles.day}>
    <Badge
      label={formatDay(instant, useServerTime(millisecondsInMinute))}
      tone="neutral"
    />
  </View>
);

export const UnreadDivider = ({count}: {count: number}) => {
  const lineStyle = [styles.line, {backgroundColor: useColors().outline}];
  return (
    <View style={styles.divider}>
      <View style={lineStyle} />
      <Text
        role="heading"
        variant="captionStrong"
        color="error"
        isCentered
        style={styles.label}>
        {count > MAX_EXACT_COUNT
          ? `${MAX_EXACT_COUNT}+ new messages`
          : formatCount(count, 'new message')}
      </Text>
      <View style={lineStyle} />
    </View>
  );
};

const styles = StyleSheet.create({
  day: {alignSelf: 'center', marginTop: spacing.screen},
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    marginTop: spacing.gap,
    paddingHorizontal: CHAT_MARGIN,
  },
  line: {flex: 1, height: 1},
  label: {flexShrink: 1, fontSize: 12},
});
