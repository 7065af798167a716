import { createRoot } from 'react-dom/client';
import { createPreviewUrl, parameters } from '../parameters';
import './phoneFrame.css';

const FRAME_HEIGHT_WITH_MARGIN = 900;

function fitFrameToWindow(): void {
  const scale = Math.min(1, window.innerHeight / FRAME_HEIGHT_WITH_MARGIN);
  document.body.style.setProperty('--phone-scale', String(scale));
}

/** Runs the app in an iframe, which gives it a phone's window size. The app fills the `aside`. */
export function renderPhoneFrame(rootElement: HTMLElement, previewUrl: string): void {
  document.title = `Snipling · device ${parameters.device}`;
  fitFrameToWindow();
  window.addEventListener('resize', fitFrameToWindow);
  createRoot(rootElement).render(
    <main>
      <div className="phone">
        <iframe
          title="Snipling"
          src={createPreviewUrl({ frame: 'inner', systemBars: 'on' }, previewUrl)}
        />
      </div>
      <aside id="control-panel" aria-label="Preview controls" />
    </main>,
  );
}
