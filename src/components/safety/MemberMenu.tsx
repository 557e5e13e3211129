import {useState} from 'react';
import {View} from 'react-native';
import {useBlocking} from '../../hooks/useBlocking';
import {useCloseAfter} from '../../hooks/useCloseAfter';
import {api, type League, type Person} from '../../services/api';
import {formatName} from '../../utils/text';
import {showToast} from '../../utils/toast';
import {ConfirmSheet} from '../ConfirmSheet';
import {ListRow} from '../ListRow';
import {Sheet} from '../Sheet';
import {BlockSheet} from './BlockSheet';
import {ReportSheet} from './ReportSheet';

type MemberAction = 'report' | 'block' | 'transfer' | 'remove';

interface MemberMenuProps {
  league: League;
  /** Null closes the menu. */
  person: Person | null;
  onClose(): void;
  onRemoved?(): void;
}

/** What the viewer can do about another member, and the sheet of each action. */
export const MemberMenu = ({
  league,
  person,
  onClose,
  onRemoved,
}: MemberMenuProps) => {
  const {isBlocked, unblockPerson} = useBlocking();
  const closeAfter = useCloseAfter(person !== null, onClose);
  const [removeMember] = api.useRemoveMemberMutation();
  const [transferOwnership] = api.useTransferOwnershipMutation();
  const [choice, setChoice] = useState<{
    action: MemberAction;
    subject: Person;
  }>();
  const leagueId = league.id;
  const subjectName = formatName(choice?.subject);

  const clearChoice = () => setChoice(undefined);
  const chooseAction = (action: MemberAction, subject: Person) => {
    setChoice({action, subject});
    onClose();
  };
  const confirmRemoval = async (userId: string) => {
    await removeMember({leagueId, userId}).unwrap();
    showToast('success', `${subjectName} was removed`);
    onRemoved?.();
  };
  const confirmTransfer = async (userId: string) => {
    await transferOwnership({leagueId, ownerInput: {userId}}).unwrap();
    showToast('success', `${subjectName} is now the owner`);
  };

  return (
    <>
      <Sheet
        isOpen={person !== null}
        onClose={onClose}
        title={person?.displayName}>
        {person && (
          <View>
            {league.role === 'owner' && (
              <ListRow
                icon="crown-outline"
                title="Make owner"
                onPress={() => chooseAction('transfer', person)}
              />
            )}
            <ListRow
              icon="flag-outline"
              tone="neutral"
              title="Report"
              onPress={() => chooseAction('report', person)}
            />
            {isBlocked(person) ? (
              <ListRow
                icon="account-check-outline"
                tone="neutral"
                title="Unblock"
                onPress={() => closeAfter(() => unblockPerson(person))}
              />
            ) : (
              <ListRow
                icon="cancel"
                title="Block"
                isDestructive
                onPress={() => chooseAction('block', person)}
              />
            )}
            {league.role === 'owner' && (
              <ListRow
                icon="account-remove-outline"
                title="Remove from league"
                isDestructive
                onPress={() => chooseAction('remove', person)}
              />
            )}
          </View>
        )}
      </Sheet>
      <ReportSheet
        target={
          choice?.action === 'report'
            ? {
                leagueId,
                targetType: 'member',
                targetId: choice.subject.id,
                author: choice.subject,
              }
            : null
        }
        onClose={clearChoice}
      />
      <BlockSheet
        person={choice?.action === 'block' ? choice.subject : null}
        onClose={clearChoice}
      />
      <ConfirmSheet
        isOpen={league.role === 'owner' && choice?.action === 'transfer'}
        icon="crown-outline"
        title={`Make ${subjectName} the owner?`}
        message="They’ll set the goal and manage invites and members. You stay in the league, but only they can hand it back."
        confirmLabel="Hand over league"
        onConfirm={() => choice && confirmTransfer(choice.subject.id)}
        onClose={clearChoice}
      />
      <ConfirmSheet
        isOpen={league.role === 'owner' && choice?.action === 'remove'}
        icon="account-remove-outline"
        title={`Remove ${subjectName}?`}
        message="They lose access right away and can’t rejoin. The invite code changes too."
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => choice && confirmRemoval(choice.subject.id)}
        onClose={clearChoice}
      />
    </>
  );
};
