import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Icon, IconButton, Text} from '../../../components';
import {useServices} from '../../../core/ServicesContext';
import type {Draft} from '../../../services/chat/draftsSlice';
import {radius, useColors} from '../../../theme';
import {QuoteView, useLocalQuote} from '../message/QuoteView';

interface AttachmentProps {
  removeLabel: string;
  onRemove(): void;
  children: ReactNode;
}

const Attachment = ({removeLabel, onRemove, children}: AttachmentProps) => (
  <View style={[styles.attachment, {backgroundColor: useColors().surface}]}>
    {children}
    <IconButton
      icon="close"
      label={removeLabel}
      color="onSurfaceVariant"
      onPress={onRemove}
    />
  </View>
);

interface DraftAttachmentsProps {
  draft: Draft;
  onChange(changes: Partial<Draft>): void;
}

/** The message that the draft answers, and its photo. */
export const DraftAttachments = ({
  draft: {replyToId, photo},
  onChange,
}: DraftAttachmentsProps) => {
  const {files} = useServices();
  const quote = useLocalQuote(replyToId);
  return (
    <>
      {replyToId !== undefined && (
        <Attachment
          removeLabel="Cancel reply"
          onRemove={() => onChange({replyToId: undefined})}>
          <View style={styles.replyIcon}>
            <Icon name="reply" color="primary" size={22} />
          </View>
          <QuoteView quote={quote} titlePrefix="Reply to " lineCount={1} />
        </Attachment>
      )}
      {photo && (
        <Attachment
          removeLabel="Remove photo"
          onRemove={() => onChange({photo: undefined})}>
          <Image
            source={{uri: files.getUri(photo.fileName)}}
            style={styles.photo}
          />
          <Text variant="caption" color="onSurfaceVariant" style={styles.hint}>
            Add a caption, or send it as it is.
          </Text>
        </Attachment>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  attachment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 6,
    paddingRight: 2,
    borderRadius: radius.bubble,
  },
  replyIcon: {marginLeft: 6},
  photo: {width: 60, height: 60, borderRadius: 14},
  hint: {flex: 1},
});
