import {useAppDispatch} from '../core/hooks';
import {api, type Person} from '../services/api';
import {cacheMe} from '../services/session/cacheMe';
import {formatName} from '../utils/text';
import {showToast} from '../utils/toast';

export const useBlocking = () => {
  const dispatch = useAppDispatch();
  const {data: me} = api.useGetMeQuery();
  const [blockUser] = api.useBlockUserMutation();
  const [unblockUser] = api.useUnblockUserMutation();
  return {
    isBlocked: (person: Person) => me?.blockedIds.includes(person.id) ?? false,
    blockPerson: async (person: Person) => {
      dispatch(cacheMe(await blockUser({userId: person.id}).unwrap()));
      showToast('success', `${formatName(person)} is blocked`);
    },
    unblockPerson: async (person: Person) => {
      dispatch(cacheMe(await unblockUser({userId: person.id}).unwrap()));
      showToast('success', `${formatName(person)} is unblocked`);
    },
  };
};
