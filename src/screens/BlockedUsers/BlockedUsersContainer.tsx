import {StyleSheet} from 'react-native';
import {
  Avatar,
  BackHeader,
  Button,
  EmptyState,
  ListCard,
  ListRow,
  OfflineNotice,
  Page,
  QueryView,
  Screen,
  Skeleton,
  Text,
} from '../../components';
import {useBlocking} from '../../hooks/useBlocking';
import {api, type Person} from '../../services/api';
import {formatName} from '../../utils/text';

const BlockedPeople = ({people}: {people: Person[]}) => {
  const {isBlocked, unblockPerson} = useBlocking();
  // The account is updated before this list is refetched.
  const blockedPeople = people.filter(isBlocked);

  if (blockedPeople.length === 0) {
    return (
      <EmptyState
        icon="shield-check-outline"
        title="Nobody is blocked"
        message="You can block someone from a league’s member list, or from one of their messages."
      />
    );
  }
  return (
    <>
      <ListCard>
        {blockedPeople.map(person => (
          <ListRow
            key={person.id}
            title={formatName(person)}
            leading={<Avatar person={person} />}
            trailing={
              <Button
                label="Unblock"
                aria-label={`Unblock ${formatName(person)}`}
                variant="secondary"
                isSmall
                onPress={() => unblockPerson(person)}
              />
            }
          />
        ))}
      </ListCard>
      <Text variant="caption" color="onSurfaceVariant" style={styles.note}>
        You don’t see their messages, comments or selfies, and they can’t ask
        you for a selfie. They aren’t told when you block or unblock them.
      </Text>
    </>
  );
};

export const BlockedUsersContainer = () => {
  // A name depends on shared leagues, whose changes do not invalidate this list.
  const blocksQuery = api.useListBlocksQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  return (
    <Screen header={<BackHeader title="Blocked users" />}>
      <QueryView
        query={blocksQuery}
        skeleton={<Skeleton shapes={['row', 'row', 'row']} />}>
        {({people}) => (
          <Page onRefresh={blocksQuery.refetch}>
            <OfflineNotice />
            <BlockedPeople people={people} />
          </Page>
        )}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({note: {marginHorizontal: 8}});
