import {useState} from 'react';
import type {TextInputSelectionChangeEvent} from 'react-native';
import type {Person} from '../../../services/api';
import {
  editDraftText,
  findEditEnd,
  findMentionQuery,
  insertMention,
  searchPeople,
  type DraftText,
} from '../../../services/chat/mentions';

/** Keeps a draft's mentions in step with its input, and suggests people after an "@". */
export const useMentionInput = (
  draft: DraftText,
  people: Person[],
  onChange: (draftText: DraftText) => void,
) => {
  const [cursorIndex, setCursorIndex] = useState(draft.text.length);
  const query = findMentionQuery(draft, cursorIndex);

  const changeDraft = (draftText: DraftText) => {
    setCursorIndex(findEditEnd(draft.text, draftText.text));
    onChange(draftText);
  };

  return {
    suggestions: query ? searchPeople(people, query.term) : [],
    selectPerson: (person: Person) =>
      query && changeDraft(insertMention(draft, query, person)),
    inputProps: {
      value: draft.text,
      onChangeText: (text: string) => changeDraft(editDraftText(draft, text)),
      onSelectionChange: ({nativeEvent}: TextInputSelectionChangeEvent) =>
        setCursorIndex(nativeEvent.selection.end),
    },
  };
};
