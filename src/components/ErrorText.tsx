import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Text, type TextProps} from './Text';

/** A problem with an input. It is announced, which the `alert` role alone is not on phones. */
export const ErrorText = ({
  children,
  ...props
}: Omit<TextProps, 'children'> & {children: string}) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return (
    <Text role="alert" variant="caption" color="error" {...props}>
      {children}
    </Text>
  );
};
