import {StyleSheet, View} from 'react-native';
import {Badge, ListRow, type ListRowProps} from '../../components';
import {getKindLabel, STATE_BADGES} from '../../components/workout/labels';
import {useUserId} from '../../hooks/useUserId';
import type {ActivityItem} from '../../services/api';
import {radius, spacing, useColors} from '../../theme';
import {formatName, formatSubject} from '../../utils/text';
import {formatTime} from '../../utils/time';

const describeEvent = (
  {type, actor, session}: ActivityItem,
  viewerId: string,
): Pick<ListRowProps, 'title' | 'icon' | 'tone'> => {
  const subject = formatSubject(actor, viewerId);
  switch (type) {
    case 'request.created': {
      const target =
        session?.userId === viewerId ? 'you' : formatName(session?.member);
      return {
        title: `${subject} asked ${target} for a selfie`,
        icon: 'camera',
        tone: 'warning',
      };
    }
    case 'goal.met':
      return {
        title: `${subject} met the weekly goal`,
        icon: 'trophy',
        tone: 'success',
      };
    case 'member.joined':
      return {
        title: `${subject} joined the league`,
        icon: 'account-plus',
        tone: 'neutral',
      };
    default: {
      const {phrase, icon} = getKindLabel(session?.kind);
      return {title: `${subject} started ${phrase}`, icon, tone: 'primary'};
    }
  }
};

interface EventRowProps {
  item: ActivityItem;
  isFirst: boolean;
  isLast: boolean;
}

export const EventRow = ({item, isFirst, isLast}: EventRowProps) => {
  const viewerId = useUserId();
  const badge =
    item.type === 'session.started' &&
    item.session &&
    STATE_BADGES[item.session.state];
  return (
    <View
      style={[
        styles.row,
        {backgroundColor: useColors().surface},
        isFirst && styles.first,
        isLast && styles.last,
      ]}>
      <ListRow
        {...describeEvent(item, viewerId)}
        subtitle={formatTime(item.createdAt)}
        trailing={badge && badge.tone !== 'success' && <Badge {...badge} />}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.card},
  first: {
    paddingTop: 6,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    marginBottom: spacing.gap,
    paddingBottom: 6,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
