import { useState, type ReactNode } from 'react';

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <section className="simulator-section">
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function Toggle({ label, value, onChange }: FieldProps<boolean>) {
  return (
    <label className="simulator-row">
      {label}
      <input
        type="checkbox"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export type Options<Value> = readonly (readonly [Value, string])[];

export function Select<Value>(
  props: FieldProps<Value> & { options: Options<Value> },
) {
  const { label, value, onChange } = props;
  // A script can set a value that the list does not offer.
  const options: Options<Value> = props.options.some(
    ([option]) => option === value,
  )
    ? props.options
    : [...props.options, [value, String(value)]];
  return (
    <label className="simulator-row">
      {label}
      <select
        value={options.findIndex(([option]) => option === value)}
        onChange={event => onChange(options[Number(event.target.value)][0])}
      >
        {options.map(([, text], index) => (
          <option key={text} value={index}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

interface TextActionProps {
  label: string;
  action: string;
  initialText?: string;
  type?: 'text' | 'datetime-local';
  isDisabled?: boolean;
  onSubmit: (text: string) => void;
}

export function TextAction(props: TextActionProps) {
  const {
    label,
    action,
    initialText = '',
    type = 'text',
    isDisabled,
    onSubmit,
  } = props;
  const [text, setText] = useState(initialText);
  return (
    <form
      className="simulator-row"
      onSubmit={event => {
        event.preventDefault();
        onSubmit(text);
      }}
    >
      <input
        required
        type={type}
        aria-label={label}
        placeholder={label}
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <button disabled={isDisabled}>{action}</button>
    </form>
  );
}
