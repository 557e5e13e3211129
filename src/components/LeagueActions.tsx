import {useNavigation} from '@react-navigation/native';
import {Button} from './Button';

/** The two ways into a league. */
export const LeagueActions = ({onLeave}: {onLeave?(): void}) => {
  const navigation = useNavigation();
  const openScreen = (name: 'CreateLeague' | 'JoinLeague') => {
    onLeave?.();
    navigation.navigate(name);
  };
  return (
    <>
      <Button
        label="Create league"
        icon="plus"
        onPress={() => openScreen('CreateLeague')}
      />
      <Button
        label="Join with code"
        icon="ticket-confirmation-outline"
        variant="secondary"
        onPress={() => openScreen('JoinLeague')}
      />
    </>
  );
};
