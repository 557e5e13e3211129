import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppDispatch} from '../core/hooks';
import type {LeagueSummary} from '../services/api';
import {useUnreadCounts} from '../services/chat/useUnreadCounts';
import {leagueSelected} from '../services/session/preferencesSlice';
import {MIN_TOUCH_SIZE} from '../theme';
import {formatCount} from '../utils/text';
import {CountBadge} from './Badge';
import {Icon} from './Icon';
import {LeagueActions} from './LeagueActions';
import {ListRow} from './ListRow';
import {SmallProgressRing} from './progress';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface LeagueListProps {
  summaries: LeagueSummary[];
  selectedId?: string;
  onClose(): void;
}

const LeagueList = ({summaries, selectedId, onClose}: LeagueListProps) => {
  const dispatch = useAppDispatch();
  const unreadCounts = useUnreadCounts();
  return (
    <View role="radiogroup">
      {summaries.map(({league, progress}) => {
        const unreadCount = unreadCounts[league.id] ?? 0;
        return (
          <ListRow
            key={league.id}
            role="radio"
            aria-checked={league.id === selectedId}
            aria-label={
              unreadCount > 0
                ? `${league.name}, ${unreadCount} unread`
                : league.name
            }
            title={league.name}
            subtitle={formatCount(league.memberCount, 'member')}
            leading={<SmallProgressRing progress={progress} />}
            trailing={
              <>
                <CountBadge count={unreadCount} />
                {league.id === selectedId && (
                  <Icon name="check-circle" color="primary" />
                )}
              </>
            }
            onPress={() => {
              dispatch(leagueSelected(league.id));
              onClose();
            }}
          />
        );
      })}
    </View>
  );
};

interface LeagueSwitcherProps extends Omit<LeagueListProps, 'onClose'> {
  title: string;
  subtitle?: string;
}

/** The header's title on the league tabs, which opens the list of leagues. */
export const LeagueSwitcher = ({
  title,
  subtitle,
  ...listProps
}: LeagueSwitcherProps) => {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <>
      <Touchable
        aria-label={`${title}, switch league`}
        onPress={() => setIsOpen(true)}
        style={styles.button}>
        <View style={styles.titleRow}>
          <Text
            variant="header"
            color="onDark"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.title}>
            {title}
          </Text>
          <Icon name="chevron-down" color="onDark" />
        </View>
        {subtitle ? (
          <Text
            variant="caption"
            color="onDarkVariant"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.subtitle}>
            {subtitle}
          </Text>
        ) : null}
      </Touchable>
      <Sheet isOpen={isOpen} onClose={close} title="Your leagues">
        <LeagueList {...listProps} onClose={close} />
        <LeagueActions onLeave={close} />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginLeft: 10,
  },
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 4},
  title: {flexShrink: 1},
  subtitle: {marginTop: -3, fontSize: 12},
});
