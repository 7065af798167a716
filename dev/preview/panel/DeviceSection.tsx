import { createPreviewUrl, parameters, reloadPreview } from '../parameters';
import { Button, ButtonRow, Section, Select, type SectionProps } from './controls';

export function DeviceSection({ preview }: SectionProps) {
  const otherDevice = parameters.device === 'a' ? 'b' : 'a';
  return (
    <Section title="Device">
      <Select
        label="Platform"
        value={parameters.platform}
        options={['ios', 'android']}
        onChange={platform => reloadPreview({ platform })}
      />
      <Select
        label="Text scale"
        value={parameters.fontScale}
        options={[1, 1.3, 1.6, 2]}
        onChange={fontScale => reloadPreview({ fontScale: String(fontScale) })}
      />
      <ButtonRow>
        <Button label="Resume app" onClick={() => preview.services.device.emitResume()} />
        <Button label="Restart app" onClick={() => reloadPreview()} />
        <Button
          label="Open second device"
          onClick={() =>
            parent.open(createPreviewUrl({ device: otherDevice }), '_blank', 'noopener')
          }
        />
      </ButtonRow>
    </Section>
  );
}
