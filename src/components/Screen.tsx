import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useState, type ReactNode} from 'react';
import {Platform, RefreshControl, StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, spacing, useColors} from '../theme';

/** A header above a `Page`, a list or a state view. */
export const Screen = ({
  header,
  children,
}: {
  header: ReactNode;
  children: ReactNode;
}) => (
  <View style={[styles.fill, {backgroundColor: useColors().background}]}>
    {header}
    {children}
  </View>
);

/** Padding that keeps scrolling content clear of the header, the tab bar and the home bar. */
export const useContentPadding = () => {
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    paddingTop: radius.bar + spacing.screen,
    paddingBottom: (isInTab ? radius.bar : insets.bottom) + spacing.screen,
    paddingHorizontal: spacing.screen,
  };
};

/** A `refreshControl` that spins until `onRefresh` settles. */
export const useRefreshControl = (onRefresh: (() => unknown) | undefined) => {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = async () => {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  };
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refresh}
        progressViewOffset={radius.bar}
        tintColor={colors.onDarkVariant}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
        style={styles.refreshControl}
      />
    )
  );
};

interface PageProps {
  children: ReactNode;
  onRefresh?(): unknown;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
}

/** Scrolling content that keeps the focused input and the footer above the keyboard. */
export const Page = ({children, onRefresh, footer}: PageProps) => {
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + 32}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={styles.fill}
        contentContainerStyle={[
          styles.content,
          padding,
          footer ? styles.aboveFooter : null,
        ]}>
        {children}
      </KeyboardAwareScrollView>
      {footer ? <Footer onHeight={setFooterHeight}>{footer}</Footer> : null}
    </>
  );
};

/** The bottom of a pushed screen, which rises with the keyboard. */
const Footer = ({
  children,
  onHeight,
}: {
  children: ReactNode;
  onHeight?(height: number): void;
}) => {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{opened: insets.bottom}}
      onLayout={event => onHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.footer,
        {
          backgroundColor: useColors().background,
          paddingBottom: insets.bottom + 8,
        },
      ]}>
      {children}
    </KeyboardStickyView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {flexGrow: 1, gap: spacing.gap},
  aboveFooter: {paddingBottom: spacing.screen},
  // On iOS the spinner would otherwise be behind a hero's overscroll area.
  refreshControl: {zIndex: Platform.OS === 'ios' ? 1 : 0},
  footer: {gap: 8, paddingTop: 8, paddingHorizontal: spacing.screen},
});
