import {
  Card,
  Hero,
  Illustration,
  LeagueActions,
  ListCard,
  ListRow,
  OfflineNotice,
} from '../../components';
import {Greeting} from './Greeting';

/** Home for a user without leagues. */
export const Welcome = ({firstName}: {firstName: string}) => (
  <>
    <Hero>
      <OfflineNotice />
      <Greeting title={`Welcome, ${firstName}`} />
    </Hero>
    <Card>
      <Illustration
        icon="account-group"
        title="Better with friends"
        message="Set a weekly goal together and keep each other honest."
      />
      <LeagueActions />
    </Card>
    <ListCard>
      <ListRow
        icon="camera-outline"
        title="How it works"
        subtitle="Start a workout. Friends get 30 minutes to ask for a live selfie."
      />
    </ListCard>
  </>
);
