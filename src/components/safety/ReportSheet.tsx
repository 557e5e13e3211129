import {useRef, useState} from 'react';
import {useBlocking} from '../../hooks/useBlocking';
import {useCloseAfter} from '../../hooks/useCloseAfter';
import {api, type Person, type ReportTargetType} from '../../services/api';
import {formatName} from '../../utils/text';
import {showToast} from '../../utils/toast';
import {Sheet} from '../Sheet';
import {BlockSheet} from './BlockSheet';
import {ReportForm, type ReportValues} from './ReportForm';

export interface ReportTarget {
  leagueId: string;
  targetType: ReportTargetType;
  targetId: string;
  /** The reported member, or the author of the reported item. */
  author: Person;
}

interface ReportSheetProps {
  /** Null closes the sheet. */
  target: ReportTarget | null;
  onClose(): void;
  onReported?(): void;
}

const formatTitle = ({targetType, author}: ReportTarget) =>
  `Report ${targetType === 'member' ? formatName(author) : targetType}`;

const describeOutcome = ({targetType}: ReportTarget) =>
  targetType === 'member'
    ? 'A moderator will take a look. Nobody in the league is told.'
    : `This ${targetType} will be hidden for you, and a moderator will take a look. Nobody in the league is told.`;

export const ReportSheet = ({
  target,
  onClose,
  onReported,
}: ReportSheetProps) => {
  const [createReport] = api.useCreateReportMutation();
  const {isBlocked} = useBlocking();
  const closeAfter = useCloseAfter(target !== null, onClose);
  const [personToBlock, setPersonToBlock] = useState<Person | null>(null);
  // A sheet that was dismissed by accident reopens with what was typed.
  const draftsByTargetId = useRef(new Map<string, ReportValues>()).current;

  const sendReport = async (
    {author, ...subject}: ReportTarget,
    {reason, note}: Required<ReportValues>,
  ) => {
    const reportInput = {...subject, reason, note: note.trim() || undefined};
    await closeAfter(() => createReport({reportInput}).unwrap());
    showToast('success', 'Report sent. Thank you.');
    onReported?.();
    draftsByTargetId.delete(subject.targetId);
    if (subject.targetType === 'member' && !isBlocked(author)) {
      setPersonToBlock(author);
    }
  };

  return (
    <>
      <Sheet
        isOpen={target !== null}
        hasInputAtEnd
        onClose={onClose}
        title={target ? formatTitle(target) : undefined}>
        {target && (
          <ReportForm
            key={target.targetId}
            description={describeOutcome(target)}
            initialValues={draftsByTargetId.get(target.targetId) ?? {note: ''}}
            onChange={values => {
              draftsByTargetId.set(target.targetId, values);
            }}
            onSubmit={values => sendReport(target, values)}
          />
        )}
      </Sheet>
      <BlockSheet
        person={personToBlock}
        onClose={() => setPersonToBlock(null)}
      />
    </>
  );
};
