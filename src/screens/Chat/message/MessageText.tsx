import {Linking, StyleSheet} from 'react-native';
import {Text} from '../../../components';
import {fonts} from '../../../theme';
import {showToast} from '../../../utils/toast';
import type {Segment} from './segments';

export const openUrl = (url: string) =>
  Linking.openURL(url).catch(() =>
    showToast('error', 'That link can’t be opened.'),
  );

interface MessageTextProps {
  segments: Segment[];
  isOwn: boolean;
  onLongPress(): void;
}

export const MessageText = ({
  segments,
  isOwn,
  onLongPress,
}: MessageTextProps) => {
  const accentColor = isOwn ? 'onPrimary' : 'primary';
  const renderSegment = (segment: Segment, index: number) => {
    switch (segment.type) {
      case 'mention':
        return (
          <Text key={index} color={accentColor} style={styles.mention}>
            {segment.text}
          </Text>
        );
      case 'link':
        return (
          <Text
            key={index}
            role="link"
            color={accentColor}
            onPress={() => openUrl(segment.url)}
            onLongPress={onLongPress}
            style={styles.link}>
            {segment.text}
          </Text>
        );
      default:
        return segment.text;
    }
  };
  return (
    <Text color={isOwn ? 'onPrimary' : 'onSurface'} isUserText>
      {segments.map(renderSegment)}
    </Text>
  );
};

const styles = StyleSheet.create({
  mention: {fontFamily: fonts.semiBold},
  link: {textDecorationLine: 'underline'},
});
