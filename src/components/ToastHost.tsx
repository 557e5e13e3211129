import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {radius, spacing, useColors, type Tone} from '../theme';
import type {ToastType} from '../utils/toast';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {Text} from './Text';

interface ToastCardProps {
  text1?: string;
  isVisible: boolean;
  icon: IconName;
  tone: Tone;
}

const ToastCard = ({text1, isVisible, icon, tone}: ToastCardProps) => {
  const colors = useColors();
  return (
    <View
      aria-hidden={!isVisible}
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
        {text1}
      </Text>
    </View>
  );
};

const TOASTS = {
  success: props => <ToastCard {...props} icon="check" tone="success" />,
  error: props => (
    <ToastCard {...props} icon="alert-circle-outline" tone="error" />
  ),
  info: props => (
    <ToastCard {...props} icon="information-outline" tone="primary" />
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
