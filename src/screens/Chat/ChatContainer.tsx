import {useState} from 'react';
import {HeaderButton, LeagueScreen} from '../../components';
import {
  ChatAlertSheet,
  useChatAlertLabel,
} from '../../components/notifications/ChatAlertSheet';
import type {League} from '../../services/api';
import {formatCount} from '../../utils/text';
import {ChatSkeleton} from './ChatSkeleton';
import {LeagueChat} from './LeagueChat';

const AlertButton = ({league}: {league: League}) => {
  const [isOpen, setIsOpen] = useState(false);
  const {icon} = useChatAlertLabel(league);
  return (
    <>
      <HeaderButton
        icon={icon}
        label="Chat alerts"
        onPress={() => setIsOpen(true)}
      />
      <ChatAlertSheet
        league={isOpen ? league : null}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export const ChatContainer = () => (
  <LeagueScreen
    title="Chat"
    getSubtitle={({league}) => formatCount(league.memberCount, 'member')}
    renderActions={({league}) => <AlertButton league={league} />}
    emptyState={{
      icon: 'chat-outline',
      message: 'Every league has a private chat. Create or join one to start.',
    }}
    skeleton={<ChatSkeleton />}>
    {({league}) => <LeagueChat leagueId={league.id} />}
  </LeagueScreen>
);
