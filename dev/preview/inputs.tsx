import type { ReactElement } from 'react';

interface CheckboxProps {
  label: string;
  onChange: (isOn: boolean) => void;
}

export function Checkbox({ label, onChange }: CheckboxProps): ReactElement {
  return (
    <label>
      <input type="checkbox" onChange={(event) => onChange(event.target.checked)} /> {label}
    </label>
  );
}

interface FileInputProps {
  label: string;
  onSelect: (file: File) => void;
}

export function FileInput({ label, onSelect }: FileInputProps): ReactElement {
  return (
    <label>
      {label}
      <input
        type="file"
        onChange={(event) => {
          const file = event.target.files?.[0];
          if (file) onSelect(file);
        }}
      />
    </label>
  );
}
