import { useId, type ReactElement } from 'react';

interface Props<Name extends string> {
  readonly label: string;
  readonly options: Readonly<Record<Name, { readonly title: string }>>;
  /** Null while none of the options applies. */
  readonly value: Name | null;
  readonly onChange: (name: Name) => void;
}

export function Choice<Name extends string>({ label, options, value, onChange }: Props<Name>): ReactElement {
  const id = useId();
  return (
    <>
      <label htmlFor={id}>{label}</label>
      <select id={id} value={value ?? ''} onChange={({ target }) => onChange(target.value as Name)}>
        {value === null && <option value="">–</option>}
        {(Object.keys(options) as Name[]).map((name) => (
          <option key={name} value={name}>
            {options[name].title}
          </option>
        ))}
      </select>
    </>
  );
}
