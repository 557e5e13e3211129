import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {Button, ListRow} from '../../components';
import {useAppSelector} from '../../core/hooks';
import {describeError} from '../../services/api';
import {spacing} from '../../theme';
import {LegalNotice} from './LegalNotice';
import {ProviderButton} from './ProviderButton';
import {useSignIn} from './useSignIn';

export const SignInPanel = () => {
  const {optionsQuery, pendingProviderId, isSuspended, signInWith} =
    useSignIn();
  // Sign-out forgets the user, and a 401 does not.
  const wasSignedOut = useAppSelector(state => state.session.userId !== null);

  if (optionsQuery.data) {
    return (
      <>
        {wasSignedOut && !isSuspended && (
          <ListRow
            icon="lock-clock"
            tone="warning"
            title="You’ve been signed out"
            subtitle="Sign in again to pick up where you left off."
          />
        )}
        {isSuspended && (
          <ListRow
            icon="account-lock-outline"
            tone="error"
            title="Account suspended"
            subtitle="A moderator suspended this account after a report, so it can’t sign in."
          />
        )}
        {optionsQuery.data.providers.map(provider => (
          <ProviderButton
            key={provider.id}
            provider={provider}
            isDisabled={(pendingProviderId ?? provider.id) !== provider.id}
            onPress={() => signInWith(provider)}
          />
        ))}
        <LegalNotice />
      </>
    );
  }
  return (
    <View style={styles.placeholder}>
      {optionsQuery.isError ? (
        <>
          <ListRow
            icon="cloud-off-outline"
            tone="warning"
            title="Sign-in didn’t load"
            subtitle={describeError(optionsQuery.error)}
          />
          <Button label="Retry" onPress={optionsQuery.refetch} />
        </>
      ) : (
        <ActivityIndicator aria-label="Loading" />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  placeholder: {
    minHeight: 160,
    justifyContent: 'center',
    gap: spacing.gap,
    paddingBottom: spacing.screen,
  },
});
