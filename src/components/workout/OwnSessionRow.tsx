import {Badge, ListRow, RemainingTime} from '..';
import {useHasPassed} from '../../hooks/useHasPassed';
import type {Session} from '../../services/api';
import {formatTime} from '../../utils/time';
import {getKindLabel, STATE_BADGES} from './labels';

interface OwnSessionRowProps {
  session: Session;
  showsLeague: boolean;
}

/** The user's open or requested session. */
export const OwnSessionRow = ({session, showsLeague}: OwnSessionRowProps) => {
  const {label, progressTitle, icon} = getKindLabel(session.kind);
  const hasEnded = useHasPassed(
    session.request?.deadlineAt ?? session.requestWindowEndsAt,
  );

  // The server's result replaces this row; without a connection it is all there is.
  if (hasEnded && session.request) {
    return (
      <ListRow
        icon={icon}
        tone="error"
        title={label}
        subtitle="No selfie by the deadline"
        trailing={<Badge {...STATE_BADGES.missed} />}
      />
    );
  }
  return (
    <ListRow
      icon={icon}
      tone="warning"
      title={progressTitle}
      subtitle={
        <>
          {showsLeague && `${session.leagueName}\n`}
          {session.request || hasEnded ? (
            `Started ${formatTime(session.startedAt)}`
          ) : (
            <>
              Counts in <RemainingTime endsAt={session.requestWindowEndsAt} />{' '}
              if nobody asks
            </>
          )}
        </>
      }
      trailing={<Badge {...STATE_BADGES[session.state]} />}
    />
  );
};
