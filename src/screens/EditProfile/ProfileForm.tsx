import {useFormik} from 'formik';
import {useEffect, useState, type ReactNode} from 'react';
import * as yup from 'yup';
import {
  Button,
  Card,
  DiscardGuard,
  Page,
  Text,
  TextField,
} from '../../components';
import {useAsyncPress} from '../../hooks/useAsyncPress';
import type {User} from '../../services/api';
import {createTextSchema, TEXT_LIMITS} from '../../utils/text';
import {AvatarField} from './AvatarField';
import type {ProfileValues} from './useSaveProfile';

const validationSchema = yup.object({
  displayName: createTextSchema(TEXT_LIMITS.displayName).required(
    'Enter a name your friends know.',
  ),
});

interface ProfileFormProps {
  me: User;
  initialName: string;
  submitLabel: string;
  /** Shown above the fields. */
  children?: ReactNode;
  onSubmit(values: ProfileValues): Promise<void>;
  /** Called once the screen can be left without a question. Must be stable. */
  onSaved?(): void;
}

export const ProfileForm = ({
  me,
  initialName,
  submitLabel,
  children,
  onSubmit,
  onSaved,
}: ProfileFormProps) => {
  const [isSaved, setIsSaved] = useState(false);
  const form = useFormik<ProfileValues>({
    initialValues: {displayName: initialName},
    validationSchema,
    onSubmit: values => onSubmit(values).then(() => setIsSaved(true)),
  });
  const {isPending, handlePress: submitForm} = useAsyncPress(form.submitForm);

  useEffect(() => {
    if (isSaved) {
      onSaved?.();
    }
  }, [isSaved, onSaved]);

  return (
    <Page
      footer={
        <Button
          label={submitLabel}
          isLoading={isPending}
          onPress={submitForm}
        />
      }>
      {children}
      <Card>
        <AvatarField
          me={me}
          values={form.values}
          onChange={avatarUri => form.setFieldValue('avatarUri', avatarUri)}
        />
        <TextField
          label="Display name"
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          returnKeyType="done"
          value={form.values.displayName}
          error={form.errors.displayName}
          limit={TEXT_LIMITS.displayName}
          onChangeText={form.handleChange('displayName')}
          onSubmitEditing={submitForm}
        />
        <Text variant="caption" color="onSurfaceVariant" isCentered>
          Only your leagues see your name and photo.
        </Text>
      </Card>
      <DiscardGuard hasUnsavedInput={form.dirty && !isSaved} />
    </Page>
  );
};
