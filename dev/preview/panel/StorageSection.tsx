import { Checkbox, Section, type SectionProps } from './controls';

export function StorageSection({ preview }: SectionProps) {
  const { storage } = preview.services;
  return (
    <Section title="Storage">
      <Checkbox
        label="Disk full"
        value={storage.writeFaults.error !== null}
        onChange={isDiskFull => storage.setDiskFull(isDiskFull)}
      />
      <Checkbox
        label="Reads fail (restart the app to see it)"
        value={storage.readFaults.error !== null}
        onChange={hasReadFailure => storage.setReadFailure(hasReadFailure)}
      />
    </Section>
  );
}
