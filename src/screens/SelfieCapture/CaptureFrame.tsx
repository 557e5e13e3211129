import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Countdown, Icon, IconButton, Text} from '../../components';
import {MIN_TOUCH_SIZE, radius, spacing, useColors} from '../../theme';

/** The black screen around both steps, with the countdown at the top. */
export const CaptureFrame = ({
  deadlineAt,
  children,
}: {
  deadlineAt: string;
  children: ReactNode;
}) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.black,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]}>
      <View style={styles.topBar}>
        <IconButton
          icon="close"
          label="Close"
          color="onDark"
          onPress={navigation.goBack}
        />
        <View style={[styles.timer, {backgroundColor: colors.requestStart}]}>
          <Icon name="timer-outline" color="onDark" size={18} />
          <Countdown endsAt={deadlineAt} variant="button" color="onDark" />
        </View>
        <View style={styles.spacer} />
      </View>
      {children}
    </View>
  );
};

interface CaptureLayoutProps {
  picture: ReactNode;
  caption: string;
  controls: ReactNode;
}

/** One step: the picture, a line of text, and the controls. */
export const CaptureLayout = ({
  picture,
  caption,
  controls,
}: CaptureLayoutProps) => (
  <>
    <View style={[styles.picture, {backgroundColor: useColors().ink}]}>
      {picture}
    </View>
    <Text
      variant="caption"
      color="onDarkVariant"
      isCentered
      style={styles.caption}>
      {caption}
    </Text>
    <View style={styles.controls}>{controls}</View>
  </>
);

const styles = StyleSheet.create({
  screen: {flex: 1},
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 58,
    paddingHorizontal: 10,
  },
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.pill,
  },
  spacer: {width: MIN_TOUCH_SIZE},
  picture: {flex: 1, borderRadius: radius.card, overflow: 'hidden'},
  caption: {marginTop: 14, marginHorizontal: spacing.screen},
  controls: {
    justifyContent: 'center',
    minHeight: 116,
    paddingHorizontal: spacing.screen,
  },
});
