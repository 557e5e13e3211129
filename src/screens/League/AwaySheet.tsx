import {View} from 'react-native';
import {Button, Sheet, SwitchRow, Text} from '../../components';
import {useAppDispatch} from '../../core/hooks';
import {api, type AwayWeek} from '../../services/api';
import {formatWeek} from '../../utils/time';
import {showErrorToast} from '../../utils/toast';

interface AwaySheetProps {
  leagueId: string;
  awayWeeks: AwayWeek[];
  isOpen: boolean;
  onClose(): void;
}

export const AwaySheet = ({
  leagueId,
  awayWeeks,
  isOpen,
  onClose,
}: AwaySheetProps) => {
  const dispatch = useAppDispatch();

  const setAway = async (weekKey: string, isAway: boolean) => {
    const patch = dispatch(
      api.util.updateQueryData('getDashboard', {leagueId}, dashboard => {
        dashboard.awayWeeks
          .filter(({week}) => week.key === weekKey)
          .forEach(entry => (entry.away = isAway));
      }),
    );
    const endpoint = api.endpoints[isAway ? 'markAwayWeek' : 'unmarkAwayWeek'];
    const {error} = await dispatch(
      endpoint.initiate({leagueId, weekKey}, {track: false}),
    );
    if (error) {
      patch.undo();
      showErrorToast(error);
    }
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Away weeks">
      <Text color="onSurfaceVariant">
        Your league sees “Away”, and your streak waits for you. Meet the goal
        anyway and the week still counts.
      </Text>
      <View>
        {awayWeeks.map(({week, away}, index) => (
          <SwitchRow
            key={week.key}
            title={formatWeek(week)}
            subtitle={['This week', 'Next week'][index] ?? `In ${index} weeks`}
            value={away}
            onChange={isAway => setAway(week.key, isAway)}
          />
        ))}
      </View>
      <Button label="Done" variant="secondary" onPress={onClose} />
    </Sheet>
  );
};
