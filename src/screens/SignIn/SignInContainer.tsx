import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Gradient, Logo, Text} from '../../components';
import {radius, spacing, useColors} from '../../theme';
import {SignInPanel} from './SignInPanel';

export const SignInContainer = () => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  return (
    <ScrollView
      bounces={false}
      style={{backgroundColor: colors.ink}}
      contentContainerStyle={styles.content}>
      <View style={styles.brand}>
        <Gradient stops={['ink', 'gradientStart']} />
        <View style={[styles.titles, {paddingTop: insets.top + 24}]}>
          <Logo size={Math.min(height * 0.15, 124)} />
          <Text
            role="heading"
            variant="display"
            color="onDark"
            maxFontSizeMultiplier={1.3}
            style={styles.name}>
            Sweatproof
          </Text>
          <Text color="onDark" isCentered style={styles.tagline}>
            Say you worked out.{'\n'}Your friends can ask for proof.
          </Text>
        </View>
      </View>
      <Gradient stops={['gradientStart', 'gradientEnd']} style={styles.glow} />
      <View
        style={[
          styles.panel,
          {backgroundColor: colors.surface, paddingBottom: insets.bottom + 4},
        ]}>
        <SignInPanel />
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  brand: {flexGrow: 1, justifyContent: 'flex-end'},
  titles: {alignItems: 'center', paddingHorizontal: spacing.screen},
  name: {marginTop: 16, fontSize: 38, lineHeight: 52},
  tagline: {fontSize: 17, lineHeight: 26},
  // The panel covers the lower part, so only the start of the fade shows.
  glow: {flexGrow: 1, flexBasis: 96, marginTop: -1, marginBottom: -72},
  panel: {
    gap: spacing.gap,
    paddingTop: 24,
    paddingHorizontal: 24,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
