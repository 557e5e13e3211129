import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, spacing, useColors} from '../theme';
import {Card} from './Card';
import {Gradient} from './Gradient';
import {Text} from './Text';

/** Covers what a pull to refresh reveals above the content. */
const OVERSCROLL_HEIGHT = 600;
const FADE_HEIGHT = 260;
const STATISTICS_HEIGHT = 80;

export const MEDALLION_SIZE = 148;

/**
 * The blue top of a `Page`, and its first child. White text is legible only on
 * the gradient's first color, so the fade starts below the children.
 */
export const Hero = ({children}: {children: ReactNode}) => (
  <View style={styles.hero}>
    <View
      style={[styles.solid, {backgroundColor: useColors().gradientStart}]}
    />
    <Gradient
      stops={['gradientStart', 'gradientEnd', 'background']}
      style={styles.fade}
    />
    {children}
  </View>
);

interface Statistic {
  value: number | string;
  label: string;
}

const HeroStatistic = ({value, label}: Statistic) => (
  <View accessible aria-label={`${value} ${label}`} style={styles.statistic}>
    <Text
      variant="headline"
      color="onDark"
      isCentered
      maxFontSizeMultiplier={1.4}>
      {value}
    </Text>
    <Text
      variant="caption"
      color="onDark"
      isCentered
      maxFontSizeMultiplier={1.3}>
      {label}
    </Text>
  </View>
);

/** The last child of a `Hero`: one figure on each side of a `MedallionCard`'s medallion. */
export const HeroStatistics = ({
  left,
  right,
}: {
  left: Statistic;
  right: Statistic;
}) => (
  <View style={styles.statistics}>
    <HeroStatistic {...left} />
    <HeroStatistic {...right} />
  </View>
);

/** The card after `HeroStatistics`, with a ring or an avatar over its top edge. */
export const MedallionCard = ({
  medallion,
  children,
}: {
  medallion: ReactNode;
  children: ReactNode;
}) => (
  <Card style={styles.card}>
    <View style={[styles.medallion, {backgroundColor: useColors().surface}]}>
      {medallion}
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  hero: {gap: spacing.gap},
  solid: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    bottom: -1,
    left: -spacing.screen,
    right: -spacing.screen,
  },
  fade: {
    position: 'absolute',
    top: '100%',
    height: FADE_HEIGHT,
    left: -spacing.screen,
    right: -spacing.screen,
  },
  statistics: {
    flexDirection: 'row',
    gap: MEDALLION_SIZE,
    minHeight: STATISTICS_HEIGHT - spacing.gap,
  },
  statistic: {flex: 1, paddingTop: 4},
  card: {paddingTop: MEDALLION_SIZE - STATISTICS_HEIGHT + 8},
  medallion: {
    position: 'absolute',
    top: -STATISTICS_HEIGHT,
    alignSelf: 'center',
    width: MEDALLION_SIZE,
    height: MEDALLION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
