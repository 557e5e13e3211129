import {StyleSheet, View} from 'react-native';
import type {Tone} from '../theme';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {Text} from './Text';

export interface IllustrationProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** A large icon above a headline and one sentence. */
export const Illustration = ({
  icon,
  tone,
  title,
  message,
}: IllustrationProps) => (
  <View style={styles.illustration}>
    <IconCircle icon={icon} tone={tone} size={96} />
    <Text role="heading" variant="headline" isCentered style={styles.title}>
      {title}
    </Text>
    <Text color="onSurfaceVariant" isCentered style={styles.message}>
      {message}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  illustration: {alignItems: 'center', gap: 6, paddingVertical: 8},
  title: {alignSelf: 'stretch', marginTop: 10},
  message: {alignSelf: 'stretch'},
});
