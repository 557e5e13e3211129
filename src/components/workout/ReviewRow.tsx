import {StyleSheet} from 'react-native';
import {Button, ListRow, RemoteImage} from '..';
import {useOpenSelfie} from '../../hooks/useOpenSelfie';
import type {Selfie} from '../../services/api';
import {formatFirstName} from '../../utils/text';

interface ReviewRowProps {
  selfie: Selfie;
  subtitle: string;
}

/** A selfie that awaits the user's review. */
export const ReviewRow = ({selfie, subtitle}: ReviewRowProps) => {
  const openSelfie = useOpenSelfie();
  const name = formatFirstName(selfie.session.member);
  return (
    <ListRow
      leading={
        <RemoteImage
          path={selfie.image.thumbnailUrl}
          style={styles.thumbnail}
        />
      }
      title={`${name} sent a selfie`}
      subtitle={subtitle}
      trailing={
        <Button
          label="Review"
          aria-label={`Review ${name}’s selfie`}
          isSmall
          onPress={() => openSelfie(selfie)}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  thumbnail: {width: 44, height: 44, borderRadius: 14},
});
