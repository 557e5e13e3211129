import {StyleSheet, View} from 'react-native';
import type {Person} from '../services/api';
import {avatarColors, radius} from '../theme';
import {getInitials} from '../utils/text';
import {IconCircle} from './IconCircle';
import {RemoteImage} from './RemoteImage';
import {Text} from './Text';

interface AvatarProps {
  person: Pick<Person, 'id' | 'displayName' | 'avatarUrl'> | undefined;
  size?: number;
}

// Ids start with a timestamp, so only their end tells users apart.
const getAvatarColor = (userId: string) =>
  avatarColors[parseInt(userId.slice(-6), 16) % avatarColors.length];

export const Avatar = ({person, size = 44}: AvatarProps) => {
  if (!person?.displayName) {
    return <IconCircle icon="account-outline" tone="neutral" size={size} />;
  }
  const style = [
    styles.circle,
    {width: size, height: size, backgroundColor: getAvatarColor(person.id)},
  ];
  const initials = (
    <Text
      aria-hidden
      variant="title"
      color="ink"
      allowFontScaling={false}
      style={{fontSize: size * 0.35, lineHeight: size * 0.5}}>
      {getInitials(person.displayName)}
    </Text>
  );
  return person.avatarUrl ? (
    <RemoteImage path={person.avatarUrl} fallback={initials} style={style} />
  ) : (
    <View style={style}>{initials}</View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
