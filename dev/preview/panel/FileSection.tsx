import { Checkbox, Section, type SectionProps } from './controls';

export function FileSection({ preview }: SectionProps) {
  const { documentPicker, fileSystem } = preview.services;
  return (
    <Section title="Files">
      <Checkbox
        label="No space for exports and backups"
        value={fileSystem.freeSpace === 0}
        onChange={isFull => {
          fileSystem.freeSpace = isFull ? 0 : Number.MAX_SAFE_INTEGER;
          fileSystem.writeFaults.error = isFull ? new Error('ENOSPC: no space left') : null;
        }}
      />
      <Checkbox
        label="The chosen file cannot be opened"
        value={documentPicker.faults.error !== null}
        onChange={hasFailure => {
          documentPicker.faults.error = hasFailure ? new Error('keepLocalCopy failed') : null;
        }}
      />
    </Section>
  );
}
