import type {PressHandler} from '../hooks/useAsyncPress';
import {useCloseAfter} from '../hooks/useCloseAfter';
import {Button} from './Button';
import {Illustration, type IllustrationProps} from './Illustration';
import {Sheet} from './Sheet';

interface ConfirmSheetProps extends Omit<IllustrationProps, 'tone'> {
  isOpen: boolean;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes once this has succeeded. */
  onConfirm: PressHandler;
  onClose(): void;
}

export const ConfirmSheet = ({
  isOpen,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
  ...illustration
}: ConfirmSheetProps) => {
  const closeAfter = useCloseAfter(isOpen, onClose);
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <Illustration
        {...illustration}
        tone={isDestructive ? 'error' : 'primary'}
      />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => closeAfter(onConfirm)}
      />
      <Button label={cancelLabel} variant="neutral" onPress={onClose} />
    </Sheet>
  );
};
