import {useEffect, type ReactNode} from 'react';
import {
  BackHeader,
  Button,
  getAvailableData,
  QueryView,
  Screen,
  Skeleton,
  StateView,
  UnavailableView,
} from '../../components';
import {useAppSelector} from '../../core/hooks';
import {useHasPassed} from '../../hooks/useHasPassed';
import {useOpenLeague} from '../../hooks/useOpenLeague';
import {useUserId} from '../../hooks/useUserId';
import type {RootScreenProps} from '../../navigation/routes';
import {api, type SelfieRequest, type Session} from '../../services/api';
import {selectActiveSession} from '../../services/notifications/activeSession';
import {CameraStep} from './CameraStep';
import {CaptureFrame} from './CaptureFrame';
import {PreviewStep} from './PreviewStep';

const SKELETON = <Skeleton shapes={[440, 72]} />;

const PlainScreen = ({children}: {children: ReactNode}) => (
  <Screen header={<BackHeader title="Selfie check" />}>{children}</Screen>
);

const RequestFlow = ({
  session,
  request,
}: {
  session: Session;
  request: SelfieRequest;
}) => {
  const openLeague = useOpenLeague();
  const isOverdue =
    useHasPassed(request.deadlineAt) || session.state === 'missed';
  const pendingSelfie = useAppSelector(({pendingSelfie: {selfie}}) =>
    selfie?.requestId === request.id ? selfie : null,
  );

  // An upload that began in time may still be accepted after the deadline.
  if (isOverdue && !pendingSelfie?.isSubmitted) {
    return (
      <PlainScreen>
        <StateView
          icon="timer-off-outline"
          tone="error"
          title="Time’s up"
          message="No selfie arrived by the deadline, so this workout is missed.">
          <Button
            label="Go to league"
            onPress={() => openLeague(session.leagueId)}
          />
        </StateView>
      </PlainScreen>
    );
  }
  return (
    <CaptureFrame deadlineAt={request.deadlineAt}>
      {pendingSelfie ? (
        <PreviewStep selfie={pendingSelfie} leagueName={session.leagueName} />
      ) : (
        <CameraStep session={session} request={request} />
      )}
    </CaptureFrame>
  );
};

export const SelfieCaptureContainer = ({
  route,
  navigation,
}: RootScreenProps<'SelfieCapture'>) => {
  const viewerId = useUserId();
  const {requestId} = route.params;
  const query = api.useGetRequestQuery({requestId});
  // A notification opens the camera without waiting for the network if Home has the request.
  const activeSession = useAppSelector(selectActiveSession);
  const session = getAvailableData({
    ...query,
    currentData:
      query.currentData ??
      (activeSession?.request?.id === requestId ? activeSession : undefined),
  });
  const selfieId = session?.selfieId;

  useEffect(() => {
    if (selfieId) {
      navigation.replace('SelfieDetail', {selfieId});
    }
  }, [navigation, selfieId]);

  const isUnanswered =
    session?.state === 'requested' || session?.state === 'missed';
  if (isUnanswered && session.request && session.userId === viewerId) {
    return <RequestFlow session={session} request={session.request} />;
  }
  return (
    <PlainScreen>
      <QueryView query={query} skeleton={SKELETON}>
        {() => (selfieId ? SKELETON : <UnavailableView />)}
      </QueryView>
    </PlainScreen>
  );
};
