import {StyleSheet} from 'react-native';
import {Button, type ButtonProps, type IconName} from '../../components';
import type {Provider} from '../../services/api';
import {useColors} from '../../theme';

interface ProviderButtonProps extends Pick<
  ButtonProps,
  'onPress' | 'isDisabled'
> {
  provider: Provider;
}

const getIcon = ({kind, name}: Provider): IconName => {
  if (kind === 'apple') {
    return 'apple';
  }
  return name === 'Google' ? 'google' : 'login';
};

export const ProviderButton = ({provider, ...props}: ProviderButtonProps) => {
  const colors = useColors();
  const isBlack = provider.kind === 'apple' && !props.isDisabled;
  return (
    <Button
      {...props}
      label={`Continue with ${provider.name}`}
      icon={getIcon(provider)}
      variant={isBlack ? 'dark' : 'neutral'}
      style={[
        styles.button,
        {
          backgroundColor: isBlack ? colors.black : colors.surface,
          borderColor: colors.outline,
        },
      ]}
    />
  );
};

const styles = StyleSheet.create({button: {borderWidth: 1}});
