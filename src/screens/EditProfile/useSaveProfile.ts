import {useAppDispatch} from '../../core/hooks';
import {api, type UserUpdate} from '../../services/api';
import {cacheMe} from '../../services/session/cacheMe';

export interface ProfileValues {
  displayName: string;
  /** A local file to upload. Null removes the avatar; undefined keeps it. */
  avatarUri?: string | null;
}

/** Returns a function that saves the profile form, together with `update`. */
export const useSaveProfile = () => {
  const dispatch = useAppDispatch();
  const [uploadAvatar] = api.useUploadAvatarMutation();
  const [deleteAvatar] = api.useDeleteAvatarMutation();
  const [updateMe] = api.useUpdateMeMutation();

  return async (
    {displayName, avatarUri}: ProfileValues,
    update?: UserUpdate,
  ) => {
    // A saved name ends Profile setup, so the avatar has to succeed first.
    if (avatarUri) {
      await uploadAvatar({uri: avatarUri}).unwrap();
    } else if (avatarUri === null) {
      await deleteAvatar().unwrap();
    }
    const userUpdate = {...update, displayName: displayName.trim()};
    dispatch(cacheMe(await updateMe({userUpdate}).unwrap()));
  };
};
