import { lazy } from 'react';
import { createRoot } from 'react-dom/client';
import { takeSwitchesFromLink } from './links';

// A phone without the frame never loads it, nor its large barcode library.
const Console = lazy(async () => ({ default: (await import('./Console')).Console }));

takeSwitchesFromLink();

// Inside public/console.html's phone frame, the console is drawn into the page around it.
const place = window.parent.document.getElementById('console');
if (place) {
  const container = place.ownerDocument.createElement('div');
  place.replaceChildren(container);
  const root = createRoot(container);
  root.render(<Console />);
  window.addEventListener('pagehide', () => root.unmount());
}
