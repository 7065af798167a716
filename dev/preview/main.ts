import '@fontsource/inter/400.css';
import '@fontsource/inter/500.css';
import '@fontsource/inter/600.css';
import '@fontsource/inter/700.css';
import '@fontsource/inter/800.css';
import { parameters, removeOneTimeParameters } from './parameters';

const MIN_FRAMED_WINDOW_WIDTH = 860;

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with id "root"');
}

const initialUrl = location.href;
removeOneTimeParameters();

if (parameters.frame === 'auto' && window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) {
  const { renderPhoneFrame } = await import('./phone/renderPhoneFrame');
  renderPhoneFrame(rootElement, initialUrl);
} else {
  const { startPreview } = await import('./startPreview');
  await startPreview(rootElement);
}
