import axios from 'axios';
import {useEffect, useState} from 'react';
import type {PermissionStatus} from '../../../src/platform';
import {API_PATH} from '../protocol';
import {getNotificationPermission, setNotificationPermission} from '../push';
import {PUSH_KEYS, type SentPush} from '../pushProtocol';
import type {PanelProps} from './panel';

const POLL_INTERVAL_MS = 2000;
const MAX_LISTED_COUNT = 5;

const loadOwnPushes = async () => {
  const {data} = await axios.get<SentPush[]>(`${API_PATH}/dev/pushes`);
  const token = sessionStorage.getItem(PUSH_KEYS.token);
  return data
    .filter(({deviceToken}) => deviceToken === token)
    .slice(-MAX_LISTED_COUNT)
    .reverse();
};

const relaunchFromTap = (url: string) => {
  sessionStorage.setItem(PUSH_KEYS.launchUrl, url);
  window.location.reload();
};

export const NotificationPanel = ({sendCommand}: PanelProps) => {
  const [pushes, setPushes] = useState<SentPush[]>([]);
  const [permission, setPermission] = useState(getNotificationPermission);

  useEffect(() => {
    const interval = setInterval(() => {
      setPermission(getNotificationPermission());
      loadOwnPushes().then(setPushes, () => setPushes([]));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  const changePermission = (status: PermissionStatus) => {
    setNotificationPermission(status);
    setPermission(status);
    sendCommand({type: 'enterForeground'});
  };

  return (
    <section>
      <h2>Pushes to this phone</h2>
      <label>
        Notification permission
        <select
          value={permission}
          onChange={event =>
            changePermission(event.target.value as PermissionStatus)
          }>
          <option value="granted">Allowed</option>
          <option value="denied">Denied</option>
          <option value="undetermined">Not asked yet</option>
        </select>
      </label>
      {pushes.length === 0 && (
        <p>None yet. Have a friend start a workout or send a message.</p>
      )}
      {pushes.map(({notification: {id, title, body, url}}) => (
        <article key={id} aria-label={title}>
          <p>
            <b>{title}</b>
            <br />
            {body}
          </p>
          <div className="row">
            <button onClick={() => sendCommand({type: 'tapNotification', url})}>
              Tap
            </button>
            <button onClick={() => relaunchFromTap(url)}>
              Tap with the app closed
            </button>
          </div>
        </article>
      ))}
    </section>
  );
};
