import type {RefObject} from 'react';
import {StyleSheet, View, type TextInput} from 'react-native';
import {ConfirmSheet, ErrorText, IconButton, Text} from '../../../components';
import {useAppDispatch, useAppSelector} from '../../../core/hooks';
import {useServices} from '../../../core/ServicesContext';
import {draftChanged, type Draft} from '../../../services/chat/draftsSlice';
import {selectDraft} from '../../../services/chat/selectors';
import {
  countDraftCharacters,
  isSendable,
  sendDraft,
} from '../../../services/chat/thunks';
import {MIN_TOUCH_SIZE, radius, useColors} from '../../../theme';
import {formatCount, TEXT_LIMITS} from '../../../utils/text';
import {useChat} from '../ChatContext';
import {CHAT_MARGIN} from '../metrics';
import {DraftAttachments} from './DraftAttachments';
import {GrowingInput} from './GrowingInput';
import {MentionSuggestions} from './MentionSuggestions';
import {useMentionInput} from './useMentionInput';
import {usePhotoPicker} from './usePhotoPicker';

/** The remaining length at which the counter appears. */
const COUNTER_THRESHOLD = 100;

const LengthNotice = ({draft}: {draft: Draft}) => {
  const remainingCount = TEXT_LIMITS.message - countDraftCharacters(draft);
  if (remainingCount > COUNTER_THRESHOLD) {
    return null;
  }
  return remainingCount < 0 ? (
    <ErrorText
      isCentered>{`${formatCount(-remainingCount, 'character')} too long. The limit is ${TEXT_LIMITS.message.toLocaleString()}.`}</ErrorText>
  ) : (
    <Text variant="caption" color="onSurfaceVariant" isCentered>
      {formatCount(remainingCount, 'character')} left
    </Text>
  );
};

interface ComposerProps {
  inputRef: RefObject<TextInput | null>;
  onSent(): void;
}

export const Composer = ({inputRef, onSent}: ComposerProps) => {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const {openSystemSettings} = useServices();
  const {leagueId, otherMembers} = useChat();
  const draft = useAppSelector(state => selectDraft(state, leagueId));
  const changeDraft = (changes: Partial<Draft>) =>
    dispatch(draftChanged({leagueId, ...changes}));
  const mentionInput = useMentionInput(draft, otherMembers, changeDraft);
  const photoPicker = usePhotoPicker(leagueId);

  const send = () => {
    dispatch(sendDraft(leagueId));
    onSent();
  };

  return (
    <View style={styles.composer}>
      {mentionInput.suggestions.length > 0 ? (
        <MentionSuggestions
          people={mentionInput.suggestions}
          onSelect={person => {
            mentionInput.selectPerson(person);
            inputRef.current?.focus();
          }}
        />
      ) : (
        <DraftAttachments draft={draft} onChange={changeDraft} />
      )}
      <LengthNotice draft={draft} />
      <View style={styles.row}>
        <IconButton
          icon="plus"
          label="Add a photo"
          color="primary"
          background="primaryContainer"
          onPress={photoPicker.pickFromLibrary}
        />
        <View style={[styles.field, {backgroundColor: colors.surface}]}>
          <GrowingInput
            ref={inputRef}
            aria-label="Message"
            placeholder="Message"
            {...mentionInput.inputProps}
          />
          <IconButton
            icon="camera-outline"
            label="Take a photo"
            color="onSurfaceVariant"
            onPress={photoPicker.takePhoto}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label="Send"
          color="onPrimary"
          background="primary"
          isDisabled={!isSendable(draft)}
          onPress={send}
        />
      </View>
      <ConfirmSheet
        isOpen={photoPicker.isCameraDenied}
        icon="camera-off-outline"
        title="Camera access is off"
        message="Allow the camera in Settings to take a photo for the chat."
        confirmLabel="Open Settings"
        cancelLabel="Not now"
        onConfirm={openSystemSettings}
        onClose={photoPicker.dismissDenial}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  composer: {
    gap: 6,
    paddingTop: 6,
    paddingBottom: radius.bar + 8,
    paddingHorizontal: CHAT_MARGIN,
  },
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: 8},
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingLeft: 18,
    paddingRight: 2,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
