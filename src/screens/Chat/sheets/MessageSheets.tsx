import {ConfirmSheet, Sheet} from '../../../components';
import {BlockSheet} from '../../../components/safety/BlockSheet';
import {ReportSheet} from '../../../components/safety/ReportSheet';
import {useAppDispatch, useAppSelector} from '../../../core/hooks';
import {messageDiscarded} from '../../../services/chat/outboxSlice';
import {selectMessage} from '../../../services/chat/selectors';
import {deleteMessage} from '../../../services/chat/thunks';
import {ChatContext, useChat, type OpenSheet} from '../ChatContext';
import {EmojiPicker} from './EmojiPicker';
import {MessageMenu} from './MessageMenu';
import {ReactorList} from './ReactorList';

const MESSAGE_SHEETS = [
  {name: 'actions', title: undefined, Content: MessageMenu},
  {name: 'emoji', title: undefined, Content: EmojiPicker},
  {name: 'reactors', title: 'Reactions', Content: ReactorList},
];

interface MessageSheetsProps {
  sheet: OpenSheet | null;
  onClose(): void;
}

/** A sheet that shows a message closes when that message goes. */
export const MessageSheets = ({sheet, onClose}: MessageSheetsProps) => {
  const dispatch = useAppDispatch();
  const chat = useChat();
  const {leagueId} = chat;
  const message = useAppSelector(state =>
    selectMessage(state, leagueId, sheet?.id),
  );
  const entry = useAppSelector(state =>
    state.outbox.entries.find(({clientId}) => clientId === sheet?.id),
  );

  return (
    <>
      {MESSAGE_SHEETS.map(({name, title, Content}) => (
        <Sheet
          key={name}
          isOpen={sheet?.name === name && message !== undefined}
          title={title}
          onClose={onClose}>
          {/* A sheet renders in a portal, outside this tree's contexts. */}
          <ChatContext value={chat}>
            {message && <Content message={message} onClose={onClose} />}
          </ChatContext>
        </Sheet>
      ))}
      <ConfirmSheet
        isOpen={sheet?.name === 'delete' && message !== undefined}
        icon="trash-can-outline"
        title="Delete this message?"
        message="It will be removed for everyone in the league. This can’t be undone."
        confirmLabel="Delete message"
        isDestructive
        onConfirm={() => message && dispatch(deleteMessage(message))}
        onClose={onClose}
      />
      <ConfirmSheet
        isOpen={entry !== undefined}
        icon="trash-can-outline"
        title="Delete this message?"
        message="It hasn’t been sent yet, and it can’t be brought back."
        confirmLabel="Delete message"
        isDestructive
        onConfirm={() => entry && dispatch(messageDiscarded(entry.clientId))}
        onClose={onClose}
      />
      <ReportSheet
        target={
          sheet?.name === 'report'
            ? {
                leagueId,
                targetType: 'message',
                targetId: sheet.id,
                author: sheet.sender,
              }
            : null
        }
        onClose={onClose}
      />
      <BlockSheet
        person={sheet?.name === 'block' ? sheet.sender : null}
        onClose={onClose}
      />
    </>
  );
};
