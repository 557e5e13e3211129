// The selfie card in three parts, so that a list can virtualize its rows.
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge, RemoteImage, Text, Touchable} from '../../components';
import {STATE_BADGES} from '../../components/workout/labels';
import {useOpenSelfie} from '../../hooks/useOpenSelfie';
import type {Selfie} from '../../services/api';
import {radius, spacing, useColors} from '../../theme';
import {formatDate} from '../../utils/time';

export const COLUMN_COUNT = 3;
const CELL_GAP = 6;

export const splitIntoRows = (selfies: Selfie[]) =>
  Array.from({length: Math.ceil(selfies.length / COLUMN_COUNT)}, (_, index) =>
    selfies.slice(index * COLUMN_COUNT, (index + 1) * COLUMN_COUNT),
  );

const SelfieCell = ({selfie}: {selfie: Selfie}) => {
  const openSelfie = useOpenSelfie();
  const {state} = selfie.session;
  const badge = state !== 'approved' && STATE_BADGES[state];
  const label = `Selfie from ${formatDate(selfie.capturedAt)}`;
  return (
    <Touchable
      aria-label={badge ? `${label}, ${badge.label}` : label}
      onPress={() => openSelfie(selfie)}
      style={styles.cell}>
      <RemoteImage path={selfie.image.thumbnailUrl} style={styles.photo} />
      {badge && <Badge {...badge} icon={undefined} style={styles.badge} />}
    </Touchable>
  );
};

export const SelfieGridTop = ({title}: {title: string}) => (
  <View style={[styles.top, {backgroundColor: useColors().surface}]}>
    <Text role="heading" variant="title">
      {title}
    </Text>
  </View>
);

export const SelfieGridRow = ({selfies}: {selfies: Selfie[]}) => (
  <View style={[styles.row, {backgroundColor: useColors().surface}]}>
    {Array.from({length: COLUMN_COUNT}, (_, index) => {
      const selfie = selfies[index];
      return selfie ? (
        <SelfieCell key={index} selfie={selfie} />
      ) : (
        <View key={index} style={styles.cell} />
      );
    })}
  </View>
);

export const SelfieGridBottom = ({children}: {children: ReactNode}) => (
  <View style={[styles.bottom, {backgroundColor: useColors().surface}]}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  top: {
    padding: spacing.card,
    paddingBottom: spacing.gap,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  row: {
    flexDirection: 'row',
    gap: CELL_GAP,
    paddingHorizontal: spacing.card,
    paddingBottom: CELL_GAP,
  },
  // The overlap hides the seam that fractional row heights leave.
  bottom: {
    minHeight: radius.card,
    marginTop: -1,
    paddingHorizontal: spacing.card,
    paddingBottom: spacing.gap,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  cell: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
  photo: {width: '100%', aspectRatio: 6 / 7, borderRadius: 16},
  badge: {
    position: 'absolute',
    bottom: 6,
    maxWidth: '96%',
    paddingHorizontal: 8,
    paddingVertical: 1,
  },
});
