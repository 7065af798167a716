import type { ReactNode } from 'react';
import type { Preview } from '../Preview';

/** Sections read the fakes directly; the panel re-renders them after every input and twice a second. */
export interface SectionProps {
  preview: Preview;
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function ButtonRow({ children }: { children: ReactNode }) {
  return <div className="buttons">{children}</div>;
}

interface ButtonProps {
  label: string;
  disabled?: boolean;
  onClick: () => unknown;
}

export function Button({ label, disabled, onClick }: ButtonProps) {
  return (
    <button type="button" disabled={disabled} onClick={onClick}>
      {label}
    </button>
  );
}

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function Checkbox({ label, value, onChange }: FieldProps<boolean>) {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={event => onChange(event.target.checked)} />
    </label>
  );
}

export function Select<Value extends string | number>({
  label,
  value,
  options,
  onChange,
}: FieldProps<Value> & { options: readonly Value[] }) {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={event => onChange(options[event.target.selectedIndex] ?? value)}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
