import type { ReactNode } from 'react';

interface Props {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export const Toggle = ({ label, isOn, onChange }: Props): ReactNode => (
  <label className="toggle">
    <input type="checkbox" checked={isOn} onChange={({ target }) => onChange(target.checked)} />
    {label}
  </label>
);
