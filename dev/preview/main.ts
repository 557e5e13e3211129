import './base.css';

const MAX_PHONE_WIDTH = 600;

if (window.innerWidth > MAX_PHONE_WIDTH) {
  import('./frame/renderFrame').then(({renderFrame}) => renderFrame());
} else {
  import('./renderApp').then(({renderApp}) => renderApp());
}
