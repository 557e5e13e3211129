import type {PermissionStatus} from '../../../src/platform';
import {
  getAppVersion,
  getCameraPermission,
  setCameraPermission,
} from '../device';
import {DEVICE_KEYS} from '../protocol';
import type {PanelProps} from './panel';

const relaunchWithVersion = (form: FormData) => {
  sessionStorage.setItem(DEVICE_KEYS.appVersion, String(form.get('version')));
  window.location.reload();
};

export const DevicePanel = ({sendCommand}: PanelProps) => {
  const changeCameraPermission = (permission: string) => {
    setCameraPermission(permission as PermissionStatus);
    sendCommand({type: 'enterForeground'});
  };
  const openLink = (form: FormData) =>
    sendCommand({type: 'openLink', url: String(form.get('url')).trim()});

  return (
    <section>
      <h2>This phone</h2>
      <label>
        Camera permission
        <select
          defaultValue={getCameraPermission()}
          onChange={event => changeCameraPermission(event.target.value)}>
          <option value="granted">Allowed</option>
          <option value="denied">Denied</option>
          <option value="undetermined">Not asked yet</option>
        </select>
      </label>
      <form className="row" action={openLink}>
        <label>
          Deep link
          <input name="url" placeholder="sweatproof://invite/ABC234" required />
        </label>
        <button>Open</button>
      </form>
      <form className="row" action={relaunchWithVersion}>
        <label>
          App version
          <input name="version" defaultValue={getAppVersion()} required />
        </label>
        <button>Relaunch</button>
      </form>
    </section>
  );
};
