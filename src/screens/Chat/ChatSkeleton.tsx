import {StyleSheet, View, type DimensionValue} from 'react-native';
import {useContentPadding} from '../../components';
import {radius, spacing, useColors} from '../../theme';
import {AVATAR_SIZE} from './metrics';

const BUBBLES: {width: DimensionValue; height: number; isOwn?: boolean}[] = [
  {width: '52%', height: 40},
  {width: '58%', height: 132},
  {width: '46%', height: 40, isOwn: true},
  {width: '68%', height: 62},
  {width: '40%', height: 40},
  {width: '60%', height: 62, isOwn: true},
];

export const ChatSkeleton = () => {
  const shape = {backgroundColor: useColors().outline};
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, useContentPadding()]}>
      {BUBBLES.map(({isOwn, ...size}, index) => (
        <View key={index} style={[styles.row, isOwn && styles.ownRow]}>
          {!isOwn && <View style={[styles.avatar, shape]} />}
          <View style={[styles.bubble, shape, size]} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.gap,
    overflow: 'hidden',
    opacity: 0.6,
  },
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: 8},
  ownRow: {justifyContent: 'flex-end'},
  avatar: {width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: radius.pill},
  bubble: {borderRadius: radius.bubble},
});
