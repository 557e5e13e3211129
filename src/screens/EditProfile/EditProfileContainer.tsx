import {BackHeader, Screen} from '../../components';
import type {RootScreenProps} from '../../navigation/routes';
import {api} from '../../services/api';
import {showToast} from '../../utils/toast';
import {ProfileForm} from './ProfileForm';
import {useSaveProfile, type ProfileValues} from './useSaveProfile';

export const EditProfileContainer = ({
  navigation,
}: RootScreenProps<'EditProfile'>) => {
  const {data: me} = api.useGetMeQuery();
  const saveProfile = useSaveProfile();

  const saveAndConfirm = async (values: ProfileValues) => {
    await saveProfile(values);
    showToast('success', 'Profile saved');
  };

  return (
    <Screen header={<BackHeader title="Edit profile" />}>
      {me && (
        <ProfileForm
          me={me}
          initialName={me.displayName}
          submitLabel="Save"
          onSubmit={saveAndConfirm}
          onSaved={navigation.goBack}
        />
      )}
    </Screen>
  );
};
