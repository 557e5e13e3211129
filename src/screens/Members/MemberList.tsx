import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {
  ListCard,
  ListRow,
  OfflineNotice,
  Page,
  SectionTitle,
} from '../../components';
import {LeaveLeagueSheet} from '../../components/account/LeaveLeagueSheet';
import {MemberMenu} from '../../components/safety/MemberMenu';
import {useBlocking} from '../../hooks/useBlocking';
import {useUserId} from '../../hooks/useUserId';
import type {Dashboard, Member} from '../../services/api';
import {MemberRow} from './MemberRow';

interface MemberListProps {
  dashboard: Dashboard;
  members: Member[];
  onRefresh(): unknown;
}

export const MemberList = ({
  dashboard: {league, standings},
  members,
  onRefresh,
}: MemberListProps) => {
  const navigation = useNavigation();
  const viewerId = useUserId();
  const {isBlocked} = useBlocking();
  const [menuUserId, setMenuUserId] = useState<string | null>(null);
  const [isLeaving, setIsLeaving] = useState(false);
  const leagueId = league.id;

  return (
    <Page onRefresh={onRefresh}>
      <OfflineNotice />
      {league.role === 'owner' && (
        <ListCard>
          <ListRow
            icon="account-plus-outline"
            title="League settings"
            subtitle="Invite friends or change the goal"
            hasChevron
            onPress={() =>
              navigation.navigate('LeagueSettings', {leagueId}, {pop: true})
            }
          />
        </ListCard>
      )}
      <SectionTitle>
        {`${members.length} of ${league.memberLimit} spots taken in ${league.name}`}
      </SectionTitle>
      <ListCard>
        {members.map(member => {
          const userId = member.person.id;
          return (
            <MemberRow
              key={userId}
              member={member}
              standing={standings.find(
                standing => standing.member.id === userId,
              )}
              isViewer={userId === viewerId}
              isBlocked={isBlocked(member.person)}
              onOpen={() =>
                navigation.navigate('MemberProfile', {leagueId, userId})
              }
              onOpenMenu={() => setMenuUserId(userId)}
            />
          );
        })}
      </ListCard>
      <ListCard>
        <ListRow
          icon="exit-run"
          title="Leave league"
          isDestructive
          onPress={() => setIsLeaving(true)}
        />
      </ListCard>
      <MemberMenu
        league={league}
        person={
          members.find(({person}) => person.id === menuUserId)?.person ?? null
        }
        onClose={() => setMenuUserId(null)}
      />
      <LeaveLeagueSheet
        league={isLeaving ? league : null}
        onClose={() => setIsLeaving(false)}
        onLeft={() =>
          navigation.navigate('Tabs', {screen: 'Home'}, {pop: true})
        }
      />
    </Page>
  );
};
