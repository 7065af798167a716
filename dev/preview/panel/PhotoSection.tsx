import { Checkbox, Section, Select, type SectionProps } from './controls';

export function PhotoSection({ preview }: SectionProps) {
  const { mediaStore, photoPicker } = preview.services;
  return (
    <Section title="Photos">
      <p>The camera returns a sample photo. The library opens your image files.</p>
      <Checkbox
        label="Camera and library denied"
        value={photoPicker.isPermissionDenied}
        onChange={isPermissionDenied => Object.assign(photoPicker, { isPermissionDenied })}
      />
      <Checkbox
        label="Storing a photo fails"
        value={mediaStore.faults.error !== null}
        onChange={isFailing =>
          Object.assign(mediaStore.faults, { error: isFailing ? new Error('Disk full') : null })
        }
      />
      <Select
        label="Storing delay in milliseconds"
        value={mediaStore.faults.delayMs}
        options={[0, 1000, 5000]}
        onChange={delayMs => Object.assign(mediaStore.faults, { delayMs })}
      />
    </Section>
  );
}
