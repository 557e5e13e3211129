import {useState} from 'react';
import {useAppDispatch} from '../../../core/hooks';
import {useServices} from '../../../core/ServicesContext';
import {attachPhoto} from '../../../services/chat/thunks';
import {showErrorToast} from '../../../utils/toast';

/** Puts a photo from the library or the camera into the league's draft. */
export const usePhotoPicker = (leagueId: string) => {
  const dispatch = useAppDispatch();
  const {camera, imagePicker} = useServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  const attach = async (uri: string | null) => {
    if (uri) {
      await dispatch(attachPhoto(leagueId, uri)).catch(() =>
        showErrorToast({code: 'invalid_image'}),
      );
    }
  };

  return {
    isCameraDenied,
    dismissDenial: () => setIsCameraDenied(false),
    pickFromLibrary: async () => attach(await imagePicker.pickFromLibrary()),
    takePhoto: async () => {
      if ((await camera.requestPermission()) === 'granted') {
        await attach(await imagePicker.takePhoto());
      } else {
        setIsCameraDenied(true);
      }
    },
  };
};
