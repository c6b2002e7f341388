import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createPreviewServices } from './createPreviewServices';

const MAX_PHONE_WIDTH = 600;

const rootElement = document.getElementById('root');
if (rootElement === null) {
  throw new Error('index.html has no element with the id "root"');
}

// The app reads the window's size, so a wide window shows it in a phone-sized frame.
createRoot(rootElement).render(
  window.innerWidth > MAX_PHONE_WIDTH ? (
    <iframe
      className="phone-frame"
      title="Ginnel"
      src={`/?framed${window.location.hash}`}
    />
  ) : (
    <App services={createPreviewServices()} />
  ),
);
