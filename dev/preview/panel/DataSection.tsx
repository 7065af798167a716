import { reloadPreview, type PreviewParameters } from '../parameters';
import { Button, ButtonRow, Section, type SectionProps } from './controls';

export function DataSection({ preview }: SectionProps) {
  async function reinstallApp(changes: PreviewParameters) {
    await preview.uninstallApp();
    reloadPreview(changes);
  }

  return (
    <Section title="Data">
      <p>Each of these erases the app’s data on this device first.</p>
      <ButtonRow>
        <Button label="Demo data" onClick={() => reinstallApp({ sample: 'demo' })} />
        <Button label="Large library" onClick={() => reinstallApp({ sample: 'large' })} />
        <Button label="Reinstall" onClick={() => reinstallApp({})} />
      </ButtonRow>
    </Section>
  );
}
