import {useFormik} from 'formik';
import {useRef, useState, type RefObject} from 'react';
import {StyleSheet, View} from 'react-native';
import * as yup from 'yup';
import {Button, Sheet, Text, TextField} from '../../components';
import {useServices} from '../../core/ServicesContext';
import {api, type ReviewInput} from '../../services/api';
import {spacing} from '../../theme';
import {createTextSchema, TEXT_LIMITS} from '../../utils/text';

const rejectionSchema = yup.object({
  reason: createTextSchema(TEXT_LIMITS.rejectionReason),
});

interface RejectionFormProps {
  /** Keeps the typed reason while the sheet is closed. */
  reasonRef: RefObject<string>;
  onReject(reason: string): Promise<void>;
}

const RejectionForm = ({reasonRef, onReject}: RejectionFormProps) => {
  const form = useFormik({
    initialValues: {reason: reasonRef.current},
    validationSchema: rejectionSchema,
    onSubmit: ({reason}) => onReject(reason),
  });
  return (
    <>
      <Text color="onSurfaceVariant">
        The workout won’t count, and the league will see that you rejected it.
      </Text>
      <TextField
        label="Reason (optional)"
        multiline
        value={form.values.reason}
        onChangeText={reason => {
          reasonRef.current = reason;
          form.setFieldValue('reason', reason);
        }}
        limit={TEXT_LIMITS.rejectionReason}
        error={form.errors.reason}
      />
      <Button
        label="Reject selfie"
        variant="danger"
        onPress={form.submitForm}
      />
    </>
  );
};

export const ReviewActions = ({selfieId}: {selfieId: string}) => {
  const {playHaptic} = useServices();
  const [reviewSelfie] = api.useReviewSelfieMutation();
  const reasonRef = useRef('');
  const [isRejecting, setIsRejecting] = useState(false);

  const sendReview = async (reviewInput: ReviewInput) => {
    await reviewSelfie({selfieId, reviewInput}).unwrap();
    playHaptic(reviewInput.decision === 'approve' ? 'success' : 'tap');
  };

  return (
    <View style={styles.actions}>
      <Button
        label="Reject"
        icon="close"
        variant="dangerSecondary"
        style={styles.action}
        onPress={() => setIsRejecting(true)}
      />
      <Button
        label="Approve"
        icon="check"
        style={styles.action}
        onPress={() => sendReview({decision: 'approve'})}
      />
      <Sheet
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
        title="Reject this selfie?"
        hasInputAtEnd>
        <RejectionForm
          reasonRef={reasonRef}
          onReject={reason => sendReview({decision: 'reject', reason})}
        />
      </Sheet>
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    marginBottom: spacing.gap / 2,
  },
  action: {flexGrow: 1, minWidth: '45%', paddingHorizontal: 8},
});
