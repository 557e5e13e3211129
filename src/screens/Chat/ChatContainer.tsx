import {useState} from 'react';
import {HeaderButton, LeagueScreen} from '../../components';
import {
  CHAT_ALERT_MODES,
  ChatAlertSheet,
} from '../../components/notifications/ChatAlertSheet';
import type {League} from '../../services/api';
import {formatCount} from '../../utils/text';
import {ChatSkeleton} from './ChatSkeleton';
import {LeagueChat} from './LeagueChat';

const AlertButton = ({league}: {league: League}) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <HeaderButton
        icon={CHAT_ALERT_MODES[league.chatAlertMode].icon}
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
