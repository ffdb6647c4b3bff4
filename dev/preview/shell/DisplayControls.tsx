import { SERVER_URL } from '../environment';

const DISPLAY_OPTIONS = {
  page: { label: 'Show', values: ['app', 'stories'] },
  width: { label: 'Width (dp)', values: ['390', '320', '430'] },
  fontScale: { label: 'Text scale', values: ['1', '1.3', '2'] },
  colorScheme: { label: 'Scheme', values: ['light', 'dark'] },
};

export type Display = Record<keyof typeof DISPLAY_OPTIONS, string>;

export const DEFAULT_DISPLAY: Display = {
  page: 'app',
  width: '390',
  fontScale: '1',
  colorScheme: 'light',
};

interface SelectRowProps {
  label: string;
  values: string[];
  value: string;
  onChange: (value: string) => void;
}

function SelectRow({ label, values, value, onChange }: SelectRowProps) {
  return (
    <label className="simulator-row">
      {label}
      <select value={value} onChange={event => onChange(event.target.value)}>
        {values.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

interface DisplayControlsProps {
  display: Display;
  onChange: (display: Display) => void;
}

export function DisplayControls({ display, onChange }: DisplayControlsProps) {
  return (
    <div className="simulator">
      <section className="simulator-section">
        {Object.entries(DISPLAY_OPTIONS).map(([name, option]) => (
          <SelectRow
            key={name}
            {...option}
            value={display[name as keyof Display]}
            onChange={value => onChange({ ...display, [name]: value })}
          />
        ))}
        <a href={`${SERVER_URL}/dev/mailbox`} target="_blank" rel="noreferrer">
          Open the mailbox
        </a>
      </section>
    </div>
  );
}
