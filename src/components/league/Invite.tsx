import {StyleSheet, View} from 'react-native';
import {Button, Text} from '..';
import {useServices} from '../../core/ServicesContext';
import {useServerTime} from '../../hooks/useServerTime';
import type {League} from '../../services/api';
import {useColors} from '../../theme';
import {formatCount} from '../../utils/text';
import {formatDate} from '../../utils/time';

/** The code and its share button. Only the owner's `league` has a code. */
export const Invite = ({league}: {league: League}) => {
  const colors = useColors();
  const {shareText} = useServices();
  const now = useServerTime(60_000);
  const {
    name,
    inviteCode,
    inviteExpiresAt,
    inviteUrl,
    memberLimit,
    memberCount,
  } = league;
  if (!inviteCode || !inviteExpiresAt) {
    return null;
  }
  const isExpired = Date.parse(inviteExpiresAt) <= now;
  const spotCount = memberLimit - memberCount;
  const spots =
    spotCount > 0 ? `${formatCount(spotCount, 'spot')} left` : 'League is full';
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`Invite code ${[...inviteCode].join(' ')}`}
        style={styles.code}>
        {[...inviteCode].map((character, index) => (
          <View
            key={index}
            style={[styles.cell, {backgroundColor: colors.surfaceVariant}]}>
            <Text
              variant="headline"
              color={isExpired ? 'onSurfaceVariant' : 'onSurface'}
              maxFontSizeMultiplier={1.3}>
              {character}
            </Text>
          </View>
        ))}
      </View>
      <Text
        variant="caption"
        color={isExpired ? 'error' : 'onSurfaceVariant'}
        isCentered>
        {isExpired
          ? 'This code has expired. Get a new one to invite friends.'
          : `Works until ${formatDate(inviteExpiresAt)} · ${spots}`}
      </Text>
      {!isExpired && (
        <Button
          label="Share invite"
          icon="share-variant"
          onPress={() =>
            shareText(
              `Join ${name} on Sweatproof with code ${inviteCode}\n${inviteUrl}`,
            )
          }
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  code: {flexDirection: 'row', gap: 6},
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
  },
});
