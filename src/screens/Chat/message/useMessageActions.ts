import {useNavigation} from '@react-navigation/native';
import type {AccessibilityActionEvent} from 'react-native';
import {useServices} from '../../../core/ServicesContext';
import type {Message} from '../../../services/api';
import {formatName} from '../../../utils/text';
import {useChat, type MessageSheetName} from '../ChatContext';
import {isSent, type RowContent} from '../list/rows';
import {openUrl} from './MessageText';
import type {Segment} from './segments';

/** A bubble's gestures, each of which is also an accessibility action. */
export const useMessageActions = (content: RowContent, segments: Segment[]) => {
  const navigation = useNavigation();
  const {playHaptic} = useServices();
  const {
    leagueId,
    userId,
    getPerson,
    openSheet,
    confirmDiscard,
    startReply,
    jumpToMessage,
  } = useChat();
  const message = isSent(content) ? content : undefined;
  const {image, replyTo} = message ?? {};

  const openMenu = () => {
    playHaptic('impact');
    if (message) {
      openSheet('actions', message);
    } else {
      confirmDiscard(content.clientId);
    }
  };
  const viewPhoto =
    image && (() => navigation.navigate('ImageViewer', {leagueId, image}));
  const showOriginal =
    replyTo?.state === 'visible' ? () => jumpToMessage(replyTo.id) : undefined;

  const listSentHandlers = (sent: Message) => {
    const sender = getPerson(sent.senderId);
    const isOwn = sender.id === userId;
    const createOpener = (name: MessageSheetName, isOffered: boolean) =>
      isOffered ? () => openSheet(name, sent) : undefined;
    return {
      Reply: () => startReply(sent),
      React: openMenu,
      'See who reacted': createOpener(
        'reactors',
        Object.keys(sent.reactions).length > 0,
      ),
      'View photo': viewPhoto,
      'Go to the original message': showOriginal,
      Delete: createOpener('delete', isOwn),
      Report: createOpener('report', !isOwn),
      [`Block ${formatName(sender)}`]: createOpener(
        'block',
        !isOwn && sender.status !== 'deleted',
      ),
    };
  };
  const handlersByLabel: Record<string, (() => unknown) | undefined> = {
    ...(message ? listSentHandlers(message) : {Delete: openMenu}),
    ...Object.fromEntries(
      segments
        .filter(segment => segment.type === 'link')
        .map(({text, url}) => [`Open ${text}`, () => openUrl(url)]),
    ),
  };

  return {
    openMenu,
    viewPhoto,
    showOriginal,
    accessibilityProps: {
      accessibilityActions: Object.keys(handlersByLabel)
        .filter(label => handlersByLabel[label])
        .map(label => ({name: label, label})),
      onAccessibilityAction: ({nativeEvent}: AccessibilityActionEvent) =>
        handlersByLabel[nativeEvent.actionName]?.(),
    },
  };
};
