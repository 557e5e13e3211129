import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  BackHeader,
  Button,
  Card,
  Illustration,
  Page,
  Screen,
  Text,
  TextField,
} from '../../components';
import {useOpenLeague} from '../../hooks/useOpenLeague';
import type {RootScreenProps} from '../../navigation/routes';
import {
  api,
  describeError,
  hasErrorCode,
  isTemporaryError,
} from '../../services/api';
import {typography} from '../../theme';
import {formatCount, isBlank} from '../../utils/text';

const describeInviteError = (error: unknown) =>
  hasErrorCode(error, 'rate_limited')
    ? 'Too many wrong codes. Try again in 10 minutes.'
    : describeError(error);

const JoinForm = ({linkedCode}: {linkedCode: string}) => {
  const openLeague = useOpenLeague();
  const [input, setInput] = useState(linkedCode);
  const [previewInvite, preview] = api.usePreviewInviteMutation();
  const [joinLeague, join] = api.useJoinLeagueMutation();
  const error = join.error ?? preview.error;
  const isRefused = join.isError && !isTemporaryError(join.error);
  const invite = isRefused ? undefined : preview.data;
  const joinedLeagueId = join.data?.id ?? preview.data?.leagueId;

  useEffect(() => {
    if (linkedCode) {
      previewInvite({inviteInput: {code: linkedCode}});
    }
  }, [linkedCode, previewInvite]);

  useEffect(() => {
    if (joinedLeagueId) {
      openLeague(joinedLeagueId);
    }
  }, [joinedLeagueId, openLeague]);

  const changeInput = (text: string) => {
    setInput(text);
    preview.reset();
    join.reset();
  };
  const findLeague = () => {
    join.reset();
    // The server extracts the code, whatever way it was typed or pasted.
    return isBlank(input) || previewInvite({inviteInput: {code: input}});
  };

  return (
    <Page
      footer={
        invite ? (
          <Button
            label="Join league"
            isLoading={join.isLoading}
            onPress={() => joinLeague({inviteInput: {code: invite.code}})}
          />
        ) : (
          <Button
            label="Find league"
            isDisabled={isBlank(input)}
            isLoading={preview.isLoading}
            onPress={findLeague}
          />
        )
      }>
      <Card>
        <TextField
          label="Invite code"
          placeholder="ABC234"
          autoFocus={!linkedCode}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="search"
          value={invite?.code ?? input}
          onChangeText={changeInput}
          onSubmitEditing={findLeague}
          error={error && describeInviteError(error)}
          style={styles.code}
        />
        <Text variant="caption" color="onSurfaceVariant">
          Type the 6-character code from the league’s owner, or paste their
          invite.
        </Text>
      </Card>
      {invite && (
        <Card>
          <Illustration
            icon="account-group"
            title={invite.name}
            message={`${formatCount(invite.memberCount, 'member')} · ${formatCount(invite.weeklyGoal, 'workout')} a week`}
          />
        </Card>
      )}
    </Page>
  );
};

export const JoinLeagueContainer = ({route}: RootScreenProps<'JoinLeague'>) => {
  const linkedCode = route.params?.code ?? '';
  return (
    <Screen header={<BackHeader title="Join with code" />}>
      <JoinForm key={linkedCode} linkedCode={linkedCode} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  code: {
    fontFamily: typography.header.fontFamily,
    fontSize: typography.header.fontSize,
    letterSpacing: 6,
    textAlign: 'center',
  },
});
