import {StyleSheet, View} from 'react-native';
import {Text, Touchable} from '../../components';
import {
  useOpenOperatorLink,
  type OperatorLink,
} from '../../hooks/useOpenOperatorLink';
import {MIN_TOUCH_SIZE} from '../../theme';

const LINKS: {link: OperatorLink; label: string}[] = [
  {link: 'termsUrl', label: 'Terms'},
  {link: 'privacyUrl', label: 'Privacy'},
  {link: 'contactUrl', label: 'Contact us'},
];

export const LegalNotice = () => {
  const openLink = useOpenOperatorLink();
  return (
    <View>
      <Text variant="caption" color="onSurfaceVariant" isCentered>
        Invite-only. No public feed. No face recognition.
      </Text>
      <Text variant="caption" color="onSurfaceVariant" isCentered>
        Continuing accepts our terms and privacy policy.
      </Text>
      <View style={styles.links}>
        {LINKS.map(({link, label}) => (
          <Touchable
            key={link}
            role="link"
            onPress={() => openLink(link)}
            style={styles.link}>
            <Text variant="captionStrong" color="primary">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
  link: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 12,
  },
});
