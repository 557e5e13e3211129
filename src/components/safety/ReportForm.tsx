import {useFormik} from 'formik';
import {useEffect} from 'react';
import {View} from 'react-native';
import * as yup from 'yup';
import type {ReportReason} from '../../services/api';
import {createTextSchema, TEXT_LIMITS} from '../../utils/text';
import {Button} from '../Button';
import {RadioRow} from '../RadioRow';
import {Text} from '../Text';
import {TextField} from '../TextField';

const REASONS: {reason: ReportReason; title: string}[] = [
  {reason: 'spam', title: 'Spam'},
  {reason: 'harassment', title: 'Harassment'},
  {reason: 'inappropriate', title: 'Inappropriate'},
  {reason: 'other', title: 'Other'},
];

const validationSchema = yup.object({
  note: createTextSchema(TEXT_LIMITS.reportNote),
});

export interface ReportValues {
  reason?: ReportReason;
  note: string;
}

interface ReportFormProps {
  description: string;
  initialValues: ReportValues;
  onChange(values: ReportValues): void;
  onSubmit(values: Required<ReportValues>): Promise<void>;
}

export const ReportForm = ({
  description,
  initialValues,
  onChange,
  onSubmit,
}: ReportFormProps) => {
  const {values, errors, setFieldValue, submitForm} = useFormik({
    initialValues,
    validationSchema,
    onSubmit: ({reason, note}) => reason && onSubmit({reason, note}),
  });
  useEffect(() => onChange(values), [onChange, values]);

  return (
    <>
      <Text color="onSurfaceVariant">{description}</Text>
      <View role="radiogroup" aria-label="Reason">
        {REASONS.map(({reason, title}) => (
          <RadioRow
            key={reason}
            title={title}
            isSelected={values.reason === reason}
            onPress={() => {
              setFieldValue('reason', reason);
            }}
          />
        ))}
      </View>
      <TextField
        label="Note (optional)"
        placeholder="What happened?"
        multiline
        value={values.note}
        error={errors.note}
        limit={TEXT_LIMITS.reportNote}
        onChangeText={note => setFieldValue('note', note)}
      />
      <Button
        label="Send report"
        isDisabled={!values.reason}
        onPress={submitForm}
      />
    </>
  );
};
