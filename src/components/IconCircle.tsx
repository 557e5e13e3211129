import {StyleSheet, View} from 'react-native';
import {radius, tones, useColors, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export const IconCircle = ({
  icon,
  tone = 'primary',
  size = 44,
}: IconCircleProps) => {
  const {foreground, background} = tones[tone];
  return (
    <View
      style={[
        styles.circle,
        {width: size, height: size, backgroundColor: useColors()[background]},
      ]}>
      <Icon name={icon} color={foreground} size={size / 2} />
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
