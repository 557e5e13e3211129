import {StyleSheet, View} from 'react-native';
import {
  Avatar,
  Badge,
  Icon,
  IconButton,
  Text,
  Touchable,
} from '../../components';
import type {Member, Standing} from '../../services/api';
import {spacing} from '../../theme';
import {formatName} from '../../utils/text';

interface MemberRowProps {
  member: Member;
  standing: Standing | undefined;
  isViewer: boolean;
  isBlocked: boolean;
  onOpen(): void;
  onOpenMenu(): void;
}

export const MemberRow = ({
  member: {person, role},
  standing,
  isViewer,
  isBlocked,
  onOpen,
  onOpenMenu,
}: MemberRowProps) => {
  const name = formatName(person);
  const title = isViewer ? `${name} (you)` : name;
  const streak = standing?.streak ?? 0;
  const streakLabel = streak > 0 ? `${streak}-week streak` : 'No streak';
  const badges = (
    [
      {label: 'Owner', tone: 'primary', isShown: role === 'owner'},
      {label: 'Away', tone: 'neutral', isShown: standing?.progress.away},
      {label: 'Blocked', tone: 'error', isShown: isBlocked},
    ] as const
  ).filter(badge => badge.isShown);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[
          title,
          streakLabel,
          ...badges.map(({label}) => label),
        ].join(', ')}
        onPress={onOpen}
        style={styles.main}>
        <Avatar person={person} />
        <View style={styles.text}>
          <Text variant="label">{title}</Text>
          <View style={styles.details}>
            <View style={styles.streak}>
              {streak > 0 && <Icon name="fire" color="warning" size={16} />}
              <Text variant="caption" color="onSurfaceVariant">
                {streakLabel}
              </Text>
            </View>
            {badges.map(({label, tone}) => (
              <Badge
                key={label}
                label={label}
                tone={tone}
                style={styles.badge}
              />
            ))}
          </View>
        </View>
      </Touchable>
      {!isViewer && (
        <IconButton
          icon="dots-horizontal"
          label={`Options for ${name}`}
          color="onSurfaceVariant"
          onPress={onOpenMenu}
          style={styles.menu}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: 10,
  },
  text: {flex: 1},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
  },
  streak: {flexDirection: 'row', alignItems: 'center', gap: 2},
  badge: {paddingHorizontal: 8, paddingVertical: 1},
  menu: {marginRight: -8},
});
