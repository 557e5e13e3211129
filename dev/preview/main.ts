import './base.css';

// On a phone, InteractionManager runs its callbacks at once. react-native-web waits
// for idle time, which Chromium can withhold, unless this function is missing.
Reflect.deleteProperty(window, 'requestIdleCallback');

const MAX_PHONE_WIDTH = 600;

if (window.innerWidth > MAX_PHONE_WIDTH) {
  import('./frame/renderFrame').then(({renderFrame}) => renderFrame());
} else {
  import('./renderApp').then(({renderApp}) => renderApp());
}
