import {StyleSheet, View} from 'react-native';
import {Button, ListRow} from '../../components';
import {useAppSelector} from '../../core/hooks';
import {describeError} from '../../services/api';
import {CONTROL_HEIGHT, radius, spacing, useColors} from '../../theme';
import {LegalNotice} from './LegalNotice';
import {ProviderButton} from './ProviderButton';
import {useSignIn} from './useSignIn';

const PanelSkeleton = () => {
  const fill = {backgroundColor: useColors().surfaceVariant};
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.placeholder}>
      <View style={[styles.button, fill]} />
      <View style={[styles.button, fill]} />
      <View style={[styles.line, fill]} />
      <View style={[styles.line, fill]} />
    </View>
  );
};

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
  if (optionsQuery.isError) {
    return (
      <View style={styles.placeholder}>
        <ListRow
          icon="cloud-off-outline"
          tone="warning"
          title="Sign-in didn’t load"
          subtitle={describeError(optionsQuery.error)}
        />
        <Button label="Retry" onPress={optionsQuery.refetch} />
      </View>
    );
  }
  return <PanelSkeleton />;
};

const styles = StyleSheet.create({
  placeholder: {gap: spacing.gap, paddingBottom: spacing.screen},
  button: {height: CONTROL_HEIGHT, borderRadius: radius.pill},
  line: {
    alignSelf: 'center',
    width: '70%',
    height: 12,
    marginTop: 4,
    borderRadius: radius.pill,
  },
});
