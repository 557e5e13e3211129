import {useState} from 'react';
import {
  BackHeader,
  ListCard,
  ListRow,
  OfflineNotice,
  Page,
  Screen,
  SectionTitle,
  Text,
} from '../../components';
import {SignOutSheet} from '../../components/account/SignOutSheet';
import {NotificationNotice} from '../../components/notifications/NotificationNotice';
import {useServices} from '../../core/ServicesContext';
import type {RootScreenProps} from '../../navigation/routes';
import {api} from '../../services/api';
import {formatCount} from '../../utils/text';
import {AboutSection} from './AboutSection';
import {LeagueSection} from './LeagueSection';
import {WorkoutAlertsRow} from './WorkoutAlertsRow';

export const SettingsContainer = ({
  navigation,
}: RootScreenProps<'Settings'>) => {
  const {appVersion} = useServices();
  const blockedCount = api.useGetMeQuery().data?.blockedIds.length ?? 0;
  const summaries = api.useGetHomeQuery().data?.leagues ?? [];
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen header={<BackHeader title="Settings" />}>
      <Page>
        <OfflineNotice />
        <SectionTitle>Notifications</SectionTitle>
        <ListCard>
          <WorkoutAlertsRow />
        </ListCard>
        <NotificationNotice />
        <LeagueSection leagues={summaries.map(({league}) => league)} />
        <SectionTitle>Privacy</SectionTitle>
        <ListCard>
          <ListRow
            icon="cancel"
            tone="neutral"
            title="Blocked users"
            subtitle={
              blockedCount > 0
                ? formatCount(blockedCount, 'person', 'people')
                : 'Nobody'
            }
            hasChevron
            onPress={() => navigation.navigate('BlockedUsers')}
          />
        </ListCard>
        <SectionTitle>Account</SectionTitle>
        <ListCard>
          <ListRow
            icon="logout"
            tone="neutral"
            title="Sign out"
            onPress={() => setIsSigningOut(true)}
          />
          <ListRow
            icon="trash-can-outline"
            title="Delete account"
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
        <AboutSection />
        <Text variant="caption" color="onSurfaceVariant" isCentered>
          Sweatproof {appVersion}
        </Text>
      </Page>
      <SignOutSheet
        isOpen={isSigningOut}
        onClose={() => setIsSigningOut(false)}
      />
    </Screen>
  );
};
