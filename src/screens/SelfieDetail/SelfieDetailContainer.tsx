import {useState} from 'react';
import {
  BackHeader,
  getAvailableData,
  HeaderButton,
  QueryView,
  Screen,
  Skeleton,
} from '../../components';
import type {ReportTarget} from '../../components/safety/ReportSheet';
import {useUserId} from '../../hooks/useUserId';
import type {RootScreenProps} from '../../navigation/routes';
import {api, type Selfie} from '../../services/api';
import {formatFirstName} from '../../utils/text';
import {CommentList} from './CommentList';
import {ItemMenu} from './ItemMenu';
import {SelfieSummary} from './SelfieSummary';

const formatTitle = (selfie: Selfie | undefined, viewerId: string) => {
  if (!selfie) {
    return undefined;
  }
  return selfie.userId === viewerId
    ? 'Your selfie'
    : `${formatFirstName(selfie.session.member)}’s selfie`;
};

export const SelfieDetailContainer = ({
  route,
  navigation,
}: RootScreenProps<'SelfieDetail'>) => {
  const viewerId = useUserId();
  const query = api.useGetSelfieQuery({selfieId: route.params.selfieId});
  const selfie = getAvailableData(query);
  const [menuTarget, setMenuTarget] = useState<ReportTarget | null>(null);

  const openSelfieMenu = ({id, session}: Selfie) =>
    setMenuTarget({
      leagueId: session.leagueId,
      targetType: 'selfie',
      targetId: id,
      author: session.member,
    });

  return (
    <Screen
      header={
        <BackHeader
          title={formatTitle(selfie, viewerId)}
          actions={
            selfie &&
            selfie.userId !== viewerId && (
              <HeaderButton
                icon="dots-horizontal"
                label="More actions"
                onPress={() => openSelfieMenu(selfie)}
              />
            )
          }
        />
      }>
      <QueryView
        query={query}
        skeleton={<Skeleton shapes={[360, 'row', 52, 'row']} />}>
        {loaded => (
          <CommentList
            selfieId={loaded.id}
            header={<SelfieSummary selfie={loaded} />}
            onRefresh={query.refetch}
            onOpenMenu={({id, author}) =>
              setMenuTarget({
                leagueId: loaded.session.leagueId,
                targetType: 'comment',
                targetId: id,
                author,
              })
            }
          />
        )}
      </QueryView>
      <ItemMenu
        target={menuTarget}
        onClose={() => setMenuTarget(null)}
        onSelfieReported={navigation.goBack}
      />
    </Screen>
  );
};
