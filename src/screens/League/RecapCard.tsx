import {FlatList, StyleSheet, View} from 'react-native';
import {
  Card,
  IconButton,
  ListRow,
  RemoteImage,
  Text,
  Touchable,
} from '../../components';
import {useAppDispatch, useAppSelector} from '../../core/hooks';
import {useOpenSelfie} from '../../hooks/useOpenSelfie';
import {useUserId} from '../../hooks/useUserId';
import type {Recap} from '../../services/api';
import {recapDismissed} from '../../services/session/preferencesSlice';
import {spacing} from '../../theme';
import {formatCount, formatName, formatSubject} from '../../utils/text';
import {formatWeek} from '../../utils/time';

export const RecapCard = ({
  leagueId,
  recap,
}: {
  leagueId: string;
  recap: Recap;
}) => {
  const {week, totalCount, goalMetMembers, selfies} = recap;
  const dispatch = useAppDispatch();
  const openSelfie = useOpenSelfie();
  const viewerId = useUserId();
  const isDismissed = useAppSelector(
    state => state.preferences.dismissedRecapKeys[leagueId] === week.key,
  );
  if (isDismissed) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            Last week
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {formatWeek(week)} · {formatCount(totalCount, 'workout')} together
          </Text>
        </View>
        <IconButton
          icon="close"
          label="Dismiss last week’s recap"
          color="onSurfaceVariant"
          onPress={() =>
            dispatch(recapDismissed({leagueId, weekKey: week.key}))
          }
        />
      </View>
      {goalMetMembers.length > 0 ? (
        <ListRow
          icon="trophy"
          tone="success"
          title={`${formatCount(goalMetMembers.length, 'member')} met the goal`}
          subtitle={goalMetMembers
            .map(member => formatSubject(member, viewerId))
            .join(', ')}
        />
      ) : (
        <ListRow
          icon="weather-sunset-up"
          title="Nobody met the goal"
          subtitle="This week is a fresh start."
        />
      )}
      {selfies.length > 0 && (
        <FlatList
          horizontal
          showsHorizontalScrollIndicator={false}
          data={selfies}
          style={styles.strip}
          contentContainerStyle={styles.stripContent}
          renderItem={({item: selfie}) => (
            <Touchable
              aria-label={`${formatName(selfie.session.member)}’s selfie`}
              onPress={() => openSelfie(selfie)}>
              <RemoteImage
                path={selfie.image.thumbnailUrl}
                style={styles.thumbnail}
              />
            </Touchable>
          )}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 4},
  heading: {flexDirection: 'row', marginRight: -8},
  titles: {flex: 1},
  strip: {marginHorizontal: -spacing.card},
  stripContent: {gap: 8, paddingHorizontal: spacing.card},
  thumbnail: {width: 84, height: 104, borderRadius: 18},
});
