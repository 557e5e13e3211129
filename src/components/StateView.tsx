import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {PressHandler} from '../hooks/useAsyncPress';
import {describeError, hasErrorCode} from '../services/api';
import {spacing} from '../theme';
import {Button} from './Button';
import {Illustration, type IllustrationProps} from './Illustration';
import {Page} from './Screen';

export interface EmptyStateProps extends IllustrationProps {
  /** The buttons of the next action. */
  children?: ReactNode;
}

/** Centered in the space left in a `Page` or a list. */
export const EmptyState = ({children, ...illustration}: EmptyStateProps) => (
  <View style={styles.state}>
    <Illustration {...illustration} />
    {children}
  </View>
);

/** An `EmptyState` that is the whole body of a `Screen`. */
export const StateView = (props: EmptyStateProps) => (
  <Page>
    <EmptyState {...props} />
  </Page>
);

interface ErrorStateProps {
  error: unknown;
  onRetry: PressHandler;
}

export const ErrorState = ({error, onRetry}: ErrorStateProps) => {
  const isOffline = hasErrorCode(error, 'network');
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone="warning"
      title={isOffline ? 'You’re offline' : 'That didn’t load'}
      message={describeError(error)}>
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
};

export const ErrorView = (props: ErrorStateProps) => (
  <Page>
    <ErrorState {...props} />
  </Page>
);

export const UnavailableView = ({onLeave}: {onLeave?(): void}) => {
  const navigation = useNavigation();
  const goHome = () => {
    navigation.navigate('Tabs', {screen: 'Home'}, {pop: true});
    onLeave?.();
  };
  return (
    <StateView
      icon="lock-outline"
      title="No longer available"
      message="This was removed, or it belongs to a league you are no longer in.">
      <Button label="Back to Home" onPress={goHome} />
    </StateView>
  );
};

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.gap,
    paddingHorizontal: 16,
    paddingBottom: 32,
  },
});
