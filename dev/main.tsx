import {createRoot} from 'react-dom/client';
import {App} from '../src/App';
import {createPreviewServices} from './createPreviewServices';
import {loadFonts} from './loadFonts';
import {PreviewDesk} from './PreviewDesk';

const MIN_DESK_WIDTH = 900;

async function renderPreview(): Promise<void> {
  const root = createRoot(document.getElementById('root')!);
  await loadFonts();
  if (window.innerWidth >= MIN_DESK_WIDTH) {
    root.render(<PreviewDesk />);
    return;
  }
  const services = await createPreviewServices(
    new URLSearchParams(window.location.search),
  );
  performance.mark('app-start');
  root.render(<App services={services} />);
}

renderPreview();
