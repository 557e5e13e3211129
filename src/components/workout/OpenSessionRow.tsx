import {Avatar, Badge, Button, ListRow, RemainingTime} from '..';
import {useServices} from '../../core/ServicesContext';
import {useHasPassed} from '../../hooks/useHasPassed';
import {api, type Session} from '../../services/api';
import {formatName} from '../../utils/text';
import {formatTime} from '../../utils/time';
import {formatKind, joinFacts} from './labels';

interface OpenSessionRowProps {
  session: Session;
  showsLeague?: boolean;
}

/** A friend who is working out now. */
export const OpenSessionRow = ({session, showsLeague}: OpenSessionRowProps) => {
  const {playHaptic} = useServices();
  const [requestSelfie] = api.useRequestSelfieMutation();
  const isWindowClosed = useHasPassed(session.requestWindowEndsAt);
  const endsAt = session.request?.deadlineAt ?? session.requestWindowEndsAt;
  const hasEnded = useHasPassed(endsAt);
  const name = formatName(session.member);

  const askForSelfie = async () => {
    await requestSelfie({sessionId: session.id}).unwrap();
    playHaptic('tap');
  };

  return (
    <ListRow
      leading={<Avatar person={session.member} />}
      title={joinFacts(name, formatKind(session.kind))}
      subtitle={
        <>
          {showsLeague && `${session.leagueName}\n`}
          {hasEnded ? (
            `Started ${formatTime(session.startedAt)}`
          ) : (
            <>
              <RemainingTime endsAt={endsAt} />
              {session.request ? ' left to answer' : ' left to ask'}
            </>
          )}
        </>
      }
      trailing={
        session.canRequest && !isWindowClosed ? (
          <Button
            label="Request selfie"
            aria-label={`Request selfie from ${name}`}
            variant="secondary"
            isSmall
            onPress={askForSelfie}
          />
        ) : (
          session.request && (
            <Badge
              label={session.hasRequested ? 'You asked' : 'Asked'}
              tone="warning"
              icon="camera"
            />
          )
        )
      }
    />
  );
};
