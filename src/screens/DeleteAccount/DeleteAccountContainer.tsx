import {useState} from 'react';
import {
  BackHeader,
  Button,
  Card,
  ListCard,
  ListRow,
  Page,
  Screen,
  SectionTitle,
  TextField,
} from '../../components';
import {useAppDispatch} from '../../core/hooks';
import {deleteAccount} from '../../services/session/accountDeletion';

const CONFIRMATION_WORD = 'DELETE';

export const DeleteAccountContainer = () => {
  const dispatch = useAppDispatch();
  const [confirmation, setConfirmation] = useState('');
  // NFKC turns full-width letters into ASCII.
  const isConfirmed =
    confirmation.normalize('NFKC').trim().toUpperCase() === CONFIRMATION_WORD;

  return (
    <Screen header={<BackHeader title="Delete account" />}>
      <Page
        footer={
          <Button
            label="Delete my account"
            variant="danger"
            isDisabled={!isConfirmed}
            onPress={() => dispatch(deleteAccount())}
          />
        }>
        <SectionTitle>This can’t be undone</SectionTitle>
        <ListCard>
          <ListRow
            icon="image-remove-outline"
            tone="error"
            title="Your profile and photos are erased"
            subtitle="Every selfie and chat photo, for everyone."
          />
          <ListRow
            icon="exit-run"
            tone="error"
            title="You leave every league"
            subtitle="One you own passes to its longest-standing member, or is deleted if you’re the only one."
          />
          <ListRow
            icon="chat-outline"
            tone="neutral"
            title="Messages and comments stay"
            subtitle="They show as “Deleted user”."
          />
        </ListCard>
        <Card>
          <TextField
            label={`Type ${CONFIRMATION_WORD} to confirm`}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            value={confirmation}
            onChangeText={setConfirmation}
          />
        </Card>
      </Page>
    </Screen>
  );
};
