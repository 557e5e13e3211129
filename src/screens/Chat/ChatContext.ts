import {createContext, useContext} from 'react';
import type {Message, Person} from '../../services/api';

export type MessageSheetName =
  'actions' | 'emoji' | 'reactors' | 'delete' | 'report' | 'block';

export type OpenSheet =
  /** `sender` outlasts the message, which a report or a block removes. */
  | {name: MessageSheetName; id: string; sender: Person}
  /** `id` is the client id of an unsent message. */
  | {name: 'discard'; id: string};

/** Changes only with the member list, so that rows can be memoized. */
export interface Chat {
  leagueId: string;
  userId: string;
  /** The other current members. */
  otherMembers: Person[];
  getPerson(personId: string): Person;
  openSheet(name: MessageSheetName, message: Message): void;
  confirmDiscard(clientId: string): void;
  startReply(message: Message): void;
  jumpToMessage(messageId: string): Promise<void>;
}

export const ChatContext = createContext<Chat | null>(null);

export const useChat = () => {
  const chat = useContext(ChatContext);
  if (!chat) {
    throw new Error('useChat was called outside ChatContext');
  }
  return chat;
};
