import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {radius, spacing, useColors, type Tone} from '../theme';
import type {ToastType} from '../utils/toast';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {Text} from './Text';

interface ToastCardProps {
  message?: string;
  icon: IconName;
  tone: Tone;
}

const ToastCard = ({message, icon, tone}: ToastCardProps) => {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outline,
          boxShadow: `0 4px 16px ${colors.cardShadow}`,
        },
      ]}>
      <IconCircle icon={icon} tone={tone} size={36} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </View>
  );
};

const TOASTS = {
  success: ({text1}) => (
    <ToastCard message={text1} icon="check" tone="success" />
  ),
  error: ({text1}) => (
    <ToastCard message={text1} icon="alert-circle-outline" tone="error" />
  ),
  info: ({text1}) => (
    <ToastCard message={text1} icon="information-outline" tone="primary" />
  ),
} satisfies Record<ToastType, ToastConfig[string]>;

/** Shows toasts just below the header, whose buttons stay reachable. */
export const ToastHost = () => (
  <Toast config={TOASTS} topOffset={useSafeAreaInsets().top + 70} />
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    marginHorizontal: spacing.screen,
    padding: 10,
    paddingRight: 20,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  message: {flexShrink: 1},
});
