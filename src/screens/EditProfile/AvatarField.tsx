import {Image, StyleSheet, View} from 'react-native';
import {Avatar, Button} from '../../components';
import {useServices} from '../../core/ServicesContext';
import type {User} from '../../services/api';
import {radius, spacing} from '../../theme';
import {showErrorToast} from '../../utils/toast';
import type {ProfileValues} from './useSaveProfile';

const AVATAR_EDGE = 512;
const PREVIEW_SIZE = 120;

interface AvatarFieldProps {
  me: User;
  values: ProfileValues;
  onChange(avatarUri: ProfileValues['avatarUri']): void;
}

export const AvatarField = ({me, values, onChange}: AvatarFieldProps) => {
  const {imagePicker, images} = useServices();
  const {displayName, avatarUri} = values;
  const avatarUrl = avatarUri === null ? undefined : me.avatarUrl;
  const hasPhoto = Boolean(avatarUri ?? avatarUrl);

  const pickPhoto = async () => {
    try {
      const pickedUri = await imagePicker.pickFromLibrary();
      if (pickedUri) {
        onChange((await images.resize(pickedUri, AVATAR_EDGE)).uri);
      }
    } catch {
      showErrorToast({code: 'invalid_image'});
    }
  };

  return (
    <View style={styles.field}>
      {avatarUri ? (
        <Image
          accessible
          role="img"
          aria-label="Your new photo"
          source={{uri: avatarUri}}
          style={styles.preview}
        />
      ) : (
        <Avatar
          person={{id: me.id, displayName: displayName.trim(), avatarUrl}}
          size={PREVIEW_SIZE}
        />
      )}
      <View style={styles.actions}>
        <Button
          label={hasPhoto ? 'Change photo' : 'Add photo'}
          icon={hasPhoto ? undefined : 'image-outline'}
          variant="secondary"
          isSmall
          onPress={pickPhoto}
        />
        {hasPhoto && (
          <Button
            label="Remove"
            aria-label="Remove photo"
            variant="neutral"
            isSmall
            onPress={() => onChange(me.avatarUrl ? null : undefined)}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  field: {alignItems: 'center', gap: spacing.card, paddingVertical: 8},
  preview: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    borderRadius: radius.pill,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
  },
});
