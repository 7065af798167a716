import { useEffect, useReducer } from 'react';
import { createRoot } from 'react-dom/client';
import { parameters } from '../parameters';
import type { Preview } from '../Preview';
import type { SectionProps } from './controls';
import { SECTIONS } from './sections';

const REFRESH_INTERVAL_MS = 500;

function ControlPanel({ preview }: SectionProps) {
  const [, refreshSections] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const interval = setInterval(refreshSections, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <>
      <header>
        <h1>Snipling preview</h1>
        <p>Device {parameters.device}. These controls stand in for the phone and its store.</p>
      </header>
      <div className="sections" onClick={refreshSections} onChange={refreshSections}>
        {SECTIONS.map((PanelSection, index) => (
          <PanelSection key={index} preview={preview} />
        ))}
      </div>
    </>
  );
}

/** Renders from the app's iframe into the surrounding page, so that both share one set of modules. */
export function renderControlPanel(preview: Preview): void {
  const container = parent.document.createElement('div');
  parent.document.getElementById('control-panel')?.replaceChildren(container);
  createRoot(container).render(<ControlPanel preview={preview} />);
}
