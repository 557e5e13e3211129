import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import {createPreviewServices} from './services';
import './phone.css';

export const renderApp = async () => {
  // A phone has its fonts before the first layout.
  await Promise.all([...document.fonts].map(font => font.load()));
  createRoot(document.getElementById('root')!).render(
    <App services={createPreviewServices()} />,
  );
};
