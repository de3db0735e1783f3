import {createRoot} from 'react-dom/client';
import {App} from '../src/App';
import {simulateFontScale} from './browser/simulateFontScale';
import {createPreviewServices} from './createPreviewServices';
import {loadFonts} from './loadFonts';
import {PreviewDesk} from './PreviewDesk';

const MIN_DESK_WIDTH = 900;

async function renderPreview(): Promise<void> {
  const container = document.getElementById('root')!;
  const root = createRoot(container);
  const parameters = new URLSearchParams(window.location.search);
  await loadFonts();
  if (window.innerWidth >= MIN_DESK_WIDTH) {
    root.render(<PreviewDesk />);
    return;
  }
  const fontScale = Number(parameters.get('fontScale') ?? 1);
  if (fontScale !== 1) {
    simulateFontScale(container, fontScale);
  }
  const services = await createPreviewServices(parameters);
  performance.mark('app-start');
  root.render(<App services={services} />);
}

// The benchmark reads this mark and 'app-start'.
performance.mark('script-evaluated');
renderPreview();
