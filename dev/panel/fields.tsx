import type { ReactElement, ReactNode } from 'react';

interface SectionProps {
  title: string;
  /** One line of the current state. */
  status?: string;
  children: ReactNode;
}

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

/** The label and value of each option. */
type Options<Value> = [string, Value][];

export const DELAY_OPTIONS: Options<number> = [
  ['None', 0],
  ['2 s', 2_000],
  ['20 s', 20_000],
];

export function Section({ title, status, children }: SectionProps): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {status && <p>{status}</p>}
      {children}
    </section>
  );
}

export function Choice<Value extends string | number | null>(
  props: FieldProps<Value> & { options: Options<Value> },
): ReactElement {
  const { label, value, options, onChange } = props;
  return (
    <label>
      {label}
      <select
        value={options.find(([, optionValue]) => optionValue === value)?.[0]}
        onChange={event => onChange(options[event.target.selectedIndex][1])}
      >
        {options.map(([optionLabel]) => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}

export function Toggle({ label, value, onChange }: FieldProps<boolean>): ReactElement {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={() => onChange(!value)} />
    </label>
  );
}

export function Actions({ actions }: { actions: Record<string, () => void> }): ReactElement {
  return (
    <div className="workbench-actions">
      {Object.entries(actions).map(([label, onClick]) => (
        <button key={label} onClick={() => onClick()}>
          {label}
        </button>
      ))}
    </div>
  );
}
