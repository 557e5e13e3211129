import {useIsFocused} from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useReanimatedKeyboardAnimation} from 'react-native-keyboard-controller';
import {Modal, Portal} from 'react-native-paper';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {radius, spacing, useColors} from '../theme';
import {Text} from './Text';

const DISMISS_DISTANCE = 80;
const SLIDE = {duration: 260, easing: Easing.out(Easing.cubic)};

const OpenSheetCountContext = createContext<
  (update: (count: number) => number) => void
>(() => {});

/** Draws sheets above its children, which it hides from screen readers meanwhile. */
export const SheetHost = ({children}: {children: ReactNode}) => {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <Portal.Host>
        {/* If collapsable, Fabric would reparent the navigator on each change. */}
        <View
          collapsable={false}
          aria-hidden={openSheetCount > 0}
          style={styles.fill}>
          {children}
        </View>
      </Portal.Host>
    </OpenSheetCountContext>
  );
};

export interface SheetProps {
  isOpen: boolean;
  onClose(): void;
  title?: string;
  /** Scrolls to the end when the keyboard opens. */
  hasInputAtEnd?: boolean;
  /** Mounted only while the sheet is visible. Keep the state of inputs inside it. */
  children: ReactNode;
}

const SheetPanel = ({
  isOpen,
  onClose,
  title,
  hasInputAtEnd,
  children,
}: SheetProps) => {
  const scrollRef = useRef<ScrollView>(null);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const {height: windowHeight} = useWindowDimensions();
  const keyboard = useReanimatedKeyboardAnimation();
  const offset = useSharedValue(windowHeight / 2);

  useEffect(() => {
    offset.set(withTiming(isOpen ? 0 : windowHeight / 2, SLIDE));
  }, [isOpen, offset, windowHeight]);

  useEffect(() => {
    if (hasInputAtEnd) {
      const subscription = Keyboard.addListener('keyboardDidShow', () =>
        scrollRef.current?.scrollToEnd(),
      );
      return () => subscription.remove();
    }
  }, [hasInputAtEnd]);

  const dragGesture = usePanGesture({
    onUpdate: event => {
      'worklet';
      offset.set(Math.max(event.translationY, 0));
    },
    onDeactivate: event => {
      'worklet';
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      } else {
        offset.set(withTiming(0, SLIDE));
      }
    },
  });
  const panelStyle = useAnimatedStyle(() => ({
    // The keyboard's height is negative.
    paddingBottom: Math.max(insets.bottom, -keyboard.height.value),
    transform: [{translateY: offset.get()}],
  }));

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      style={[
        styles.panel,
        {
          backgroundColor: colors.surface,
          maxHeight: windowHeight - insets.top - 24,
        },
        panelStyle,
      ]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.top}>
          <View style={[styles.handle, {backgroundColor: colors.outline}]} />
          {title ? (
            <Text role="heading" variant="header">
              {title}
            </Text>
          ) : null}
        </View>
      </GestureDetector>
      <ScrollView
        ref={scrollRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Animated.View>
  );
};

/**
 * A bottom sheet as tall as its content. It is not a native modal, so it can
 * open while another closes, and toasts appear above it.
 */
export const Sheet = ({
  isOpen: isRequested,
  onClose,
  ...currentContent
}: SheetProps) => {
  // A link or a notification can open another screen, which a sheet must not cover.
  const isOpen = useIsFocused() && isRequested;
  const setOpenSheetCount = useContext(OpenSheetCountContext);
  // A closing sheet keeps showing what it last showed while open.
  const lastContent = useRef<typeof currentContent>(null);
  const content = isOpen ? currentContent : lastContent.current;

  useEffect(() => {
    lastContent.current = content;
  });
  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      setOpenSheetCount(count => count + 1);
      return () => setOpenSheetCount(count => count - 1);
    }
  }, [isOpen, setOpenSheetCount]);

  return (
    content && (
      <Portal>
        <Modal
          visible={isOpen}
          onDismiss={onClose}
          overlayAccessibilityLabel="Close"
          style={styles.modal}
          contentContainerStyle={styles.surface}>
          <SheetPanel isOpen={isOpen} onClose={onClose} {...content} />
        </Modal>
      </Portal>
    )
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  modal: {justifyContent: 'flex-end', marginTop: 0, marginBottom: 0},
  surface: {boxShadow: 'none'},
  panel: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  top: {gap: 14, paddingTop: 10, paddingBottom: 12, paddingHorizontal: 20},
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radius.pill,
  },
  content: {
    gap: spacing.gap,
    paddingHorizontal: 20,
    paddingBottom: spacing.screen,
  },
});
