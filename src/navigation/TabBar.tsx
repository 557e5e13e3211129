import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {Platform, StyleSheet, View} from 'react-native';
import {CountBadge, Icon, Text, Touchable, type IconName} from '../components';
import {useUnreadCounts} from '../services/chat/useUnreadCounts';
import {radius, useColors} from '../theme';
import type {TabRoutes} from './routes';

/** The iOS home indicator leaves part of its inset free; Android's buttons do not. */
const INSET_OVERLAP = Platform.OS === 'ios' ? 8 : 0;

const TABS: {name: keyof TabRoutes; icon: IconName; activeIcon: IconName}[] = [
  {name: 'Home', icon: 'home-variant-outline', activeIcon: 'home-variant'},
  {name: 'League', icon: 'trophy-outline', activeIcon: 'trophy'},
  {
    name: 'Activity',
    icon: 'lightning-bolt-outline',
    activeIcon: 'lightning-bolt',
  },
  {name: 'Chat', icon: 'chat-outline', activeIcon: 'chat'},
];

/** iOS has no accessibility trait for a tab. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export const TabBar = ({state, navigation, insets}: BottomTabBarProps) => {
  const colors = useColors();
  const unreadCount = Object.values(useUnreadCounts()).reduce(
    (sum, count) => sum + count,
    0,
  );

  const selectTab = (index: number, name: string) => {
    // `useScrollToTop` listens for this event.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  };

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          boxShadow: `0 -1px 0 ${colors.barEdge}, 0 -2px 12px ${colors.cardShadow}`,
          paddingBottom: Math.max(insets.bottom - INSET_OVERLAP, 4),
        },
      ]}>
      {TABS.map(({name, icon, activeIcon}, index) => {
        const isActive = state.index === index;
        const badgeCount = name === 'Chat' ? unreadCount : 0;
        const color = isActive ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-selected={isActive}
            aria-label={badgeCount > 0 ? `${name}, ${badgeCount} unread` : name}
            onPress={() => selectTab(index, name)}
            style={styles.tab}>
            <View
              style={[
                styles.indicator,
                {
                  backgroundColor:
                    colors[isActive ? 'primaryContainer' : 'surface'],
                },
              ]}>
              <Icon name={isActive ? activeIcon : icon} color={color} />
              <CountBadge count={badgeCount} style={styles.badge} />
            </View>
            <Text variant="small" color={color} maxFontSizeMultiplier={1.4}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginTop: -radius.bar,
    paddingHorizontal: 8,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
  },
  tab: {flex: 1, alignItems: 'center', gap: 3, paddingTop: 8, paddingBottom: 4},
  indicator: {
    width: 58,
    height: 32,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {position: 'absolute', top: -2, left: 32},
});
