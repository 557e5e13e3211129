import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {api} from '../services/api';
import {MIN_TOUCH_SIZE, radius, useColors} from '../theme';
import {Avatar} from './Avatar';
import type {IconName} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** The dark bar. It overlaps what follows by `radius.bar`, which shows behind its corners. */
export const HeaderBar = ({children}: {children: ReactNode}) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.header,
          boxShadow: `0 1px 0 ${colors.barEdge}`,
          paddingTop: insets.top,
        },
      ]}>
      <View style={styles.row}>{children}</View>
    </View>
  );
};

export const HeaderTitle = ({children}: {children: string}) => (
  <Text
    role="heading"
    variant="header"
    color="onDark"
    numberOfLines={1}
    maxFontSizeMultiplier={1.4}
    style={styles.title}>
    {children}
  </Text>
);

export const HeaderButton = (props: {
  icon: IconName;
  label: string;
  onPress(): void;
}) => <IconButton {...props} color="onDark" />;

export const ProfileButton = () => {
  const navigation = useNavigation();
  const {data: me} = api.useGetMeQuery();
  return (
    <Touchable
      aria-label="Profile"
      onPress={() => navigation.navigate('Profile')}
      style={styles.profile}>
      <Avatar person={me} size={36} />
    </Touchable>
  );
};

/** The header of a pushed screen. */
export const BackHeader = ({
  title,
  actions,
}: {
  title?: string;
  actions?: ReactNode;
}) => {
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <HeaderButton
        icon="arrow-left"
        label="Back"
        onPress={() => navigation.goBack()}
      />
      {title ? (
        <HeaderTitle>{title}</HeaderTitle>
      ) : (
        <View style={styles.title} />
      )}
      {actions}
    </HeaderBar>
  );
};

const styles = StyleSheet.create({
  bar: {
    zIndex: 1,
    marginBottom: -radius.bar,
    borderBottomLeftRadius: radius.bar,
    borderBottomRightRadius: radius.bar,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 62,
    paddingVertical: 6,
    paddingHorizontal: 10,
  },
  title: {flex: 1, marginHorizontal: 4},
  profile: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
