import {useRef} from 'react';
import {createRoot} from 'react-dom/client';
import type {DeviceCommand} from '../protocol';
import {ClockPanel} from './ClockPanel';
import {DevicePanel} from './DevicePanel';
import {NotificationPanel} from './NotificationPanel';
import './frame.css';

// The app runs in an iframe, which confines its modals and gives it a phone's
// window size. The iframe shares the tab's sessionStorage.
const Frame = ({appUrl}: {appUrl: string}) => {
  const phone = useRef<HTMLIFrameElement>(null);
  const sendCommand = (command: DeviceCommand) =>
    phone.current?.contentWindow?.postMessage(command);

  return (
    <main>
      <div className="phone">
        <iframe ref={phone} title="Sweatproof" src={appUrl} />
      </div>
      <aside>
        <h1>Sweatproof preview</h1>
        <p>
          Each tab is its own phone.{' '}
          <a href="/" target="_blank" rel="noopener">
            Open another tab
          </a>{' '}
          to play a friend.
        </p>
        <ClockPanel sendCommand={sendCommand} />
        <NotificationPanel sendCommand={sendCommand} />
        <DevicePanel sendCommand={sendCommand} />
      </aside>
    </main>
  );
};

export const renderFrame = () => {
  const appUrl = window.location.href;
  window.history.replaceState(null, '', '/');
  createRoot(document.getElementById('root')!).render(
    <Frame appUrl={appUrl} />,
  );
};
