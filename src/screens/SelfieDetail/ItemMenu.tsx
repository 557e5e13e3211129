import {useState} from 'react';
import {View} from 'react-native';
import {ConfirmSheet, ListRow, Sheet} from '../../components';
import {BlockSheet} from '../../components/safety/BlockSheet';
import {
  ReportSheet,
  type ReportTarget,
} from '../../components/safety/ReportSheet';
import {useUserId} from '../../hooks/useUserId';
import {api} from '../../services/api';
import {formatName} from '../../utils/text';

type Step = 'menu' | 'report' | 'block';

interface ItemMenuProps {
  /** The selfie or a comment. Null closes the menu. */
  target: ReportTarget | null;
  onClose(): void;
  onSelfieReported(): void;
}

/** Delete for the user's own comment; Report and Block for anything of another member. */
export const ItemMenu = ({
  target,
  onClose,
  onSelfieReported,
}: ItemMenuProps) => {
  const viewerId = useUserId();
  const [deleteComment] = api.useDeleteCommentMutation();
  const [step, setStep] = useState<Step>('menu');
  const isOwn = target?.author.id === viewerId;

  const close = () => {
    setStep('menu');
    onClose();
  };

  return (
    <>
      <ConfirmSheet
        isOpen={isOwn}
        icon="trash-can-outline"
        title="Delete your comment?"
        message="It will be gone for everyone in the league."
        confirmLabel="Delete comment"
        isDestructive
        onConfirm={() =>
          target && deleteComment({commentId: target.targetId}).unwrap()
        }
        onClose={close}
      />
      <Sheet
        isOpen={target !== null && !isOwn && step === 'menu'}
        onClose={close}>
        <View>
          <ListRow
            icon="flag-outline"
            tone="neutral"
            title={`Report ${target?.targetType}`}
            onPress={() => setStep('report')}
          />
          {target?.author.status !== 'deleted' && (
            <ListRow
              icon="cancel"
              isDestructive
              title={`Block ${formatName(target?.author)}`}
              onPress={() => setStep('block')}
            />
          )}
        </View>
      </Sheet>
      <ReportSheet
        target={step === 'report' ? target : null}
        onClose={close}
        onReported={
          target?.targetType === 'selfie' ? onSelfieReported : undefined
        }
      />
      <BlockSheet
        person={step === 'block' && target ? target.author : null}
        onClose={close}
      />
    </>
  );
};
