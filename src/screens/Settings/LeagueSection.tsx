import {useState} from 'react';
import {View} from 'react-native';
import {ListCard, ListRow, SectionTitle, Sheet} from '../../components';
import {LeaveLeagueSheet} from '../../components/account/LeaveLeagueSheet';
import {
  ChatAlertSheet,
  useChatAlertLabel,
} from '../../components/notifications/ChatAlertSheet';
import type {League} from '../../services/api';
import {formatCount} from '../../utils/text';

type OpenSheet =
  | {type: 'picker'; leagueId?: undefined}
  | {type: 'alerts' | 'leave'; leagueId: string};

interface ChatAlertRowProps {
  league: League;
  onPress(): void;
}

const ChatAlertRow = ({league, onPress}: ChatAlertRowProps) => {
  const {icon, title} = useChatAlertLabel(league);
  return (
    <ListRow
      icon={icon}
      title={league.name}
      subtitle={`Chat: ${title.toLowerCase()}`}
      hasChevron
      onPress={onPress}
    />
  );
};

export const LeagueSection = ({leagues}: {leagues: League[]}) => {
  const [sheet, setSheet] = useState<OpenSheet>();
  const sheetLeague = leagues.find(({id}) => id === sheet?.leagueId) ?? null;
  const closeSheet = () => setSheet(undefined);
  const [firstLeague] = leagues;

  return (
    <>
      {firstLeague && (
        <>
          <SectionTitle>Your leagues</SectionTitle>
          <ListCard>
            {leagues.map(league => (
              <ChatAlertRow
                key={league.id}
                league={league}
                onPress={() => setSheet({type: 'alerts', leagueId: league.id})}
              />
            ))}
            <ListRow
              icon="exit-run"
              tone="neutral"
              title="Leave league"
              hasChevron
              onPress={() =>
                setSheet(
                  leagues.length === 1
                    ? {type: 'leave', leagueId: firstLeague.id}
                    : {type: 'picker'},
                )
              }
            />
          </ListCard>
        </>
      )}
      <ChatAlertSheet
        league={sheet?.type === 'alerts' ? sheetLeague : null}
        onClose={closeSheet}
      />
      <Sheet
        isOpen={sheet?.type === 'picker'}
        onClose={closeSheet}
        title="Leave which league?">
        <View>
          {leagues.map(({id, name, memberCount}) => (
            <ListRow
              key={id}
              icon="trophy-outline"
              title={name}
              subtitle={formatCount(memberCount, 'member')}
              hasChevron
              onPress={() => setSheet({type: 'leave', leagueId: id})}
            />
          ))}
        </View>
      </Sheet>
      <LeaveLeagueSheet
        league={sheet?.type === 'leave' ? sheetLeague : null}
        onClose={closeSheet}
      />
    </>
  );
};
