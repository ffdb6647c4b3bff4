import { format } from 'date-fns/format';
import { useState } from 'react';
import type { BluetoothState, PermissionStatus } from '../../../src/platform';
import type {
  DeviceOutput,
  SimulatedForecast,
  SimulatorHandle,
} from '../handle';
import { PERMISSION_NAMES, type SimulatorSettings } from '../settings';
import { Section, Select, TextAction, Toggle, type Options } from './controls';

export interface SectionProps {
  handle: SimulatorHandle;
  settings: SimulatorSettings;
  output: DeviceOutput;
}

function bindSetting<Key extends keyof SimulatorSettings>(
  props: SectionProps,
  key: Key,
) {
  return {
    value: props.settings[key],
    onChange: (value: SimulatorSettings[Key]) =>
      props.handle.configure({ [key]: value }),
  };
}

const listOptions = (values: number[], unit: string): Options<number> =>
  values.map(value => [value, `${value}${unit}`]);

const SPEEDS: Options<number> = [
  [0.95, 'Slow, 3.4 km/h'],
  [1.35, 'Walk, 4.9 km/h'],
  [2.65, 'Run, 9.5 km/h'],
  [4.45, 'Ride, 16 km/h'],
];
const DEPARTURE_OFFSET_M = 60;

export function MovementSection(props: SectionProps) {
  const { handle, settings, output } = props;
  const isFollowing = settings.movement === 'following';
  const movePosition = (text: string) => {
    const [lat, lng] = text.split(',').map(Number);
    if (Math.abs(lat) <= 85 && Math.abs(lng) <= 180) {
      handle.configure({ position: { lat, lng } });
    }
  };
  return (
    <Section title="Movement">
      <div className="simulator-row">
        <button
          className="simulator-primary"
          onClick={() =>
            handle.configure({ movement: isFollowing ? 'still' : 'following' })
          }
        >
          {isFollowing ? 'Stand still' : 'Follow the route'}
        </button>
        <button
          disabled={!output.trackingNotice}
          onClick={() => handle.leaveRoute(DEPARTURE_OFFSET_M)}
        >
          Stray {DEPARTURE_OFFSET_M} m
        </button>
      </div>
      <Select
        label="Speed"
        options={SPEEDS}
        {...bindSetting(props, 'speedMps')}
      />
      <Select
        label="GPS noise"
        options={listOptions([0, 3, 8, 15, 40], ' m')}
        {...bindSetting(props, 'gpsNoiseM')}
      />
      <Toggle label="GPS signal" {...bindSetting(props, 'hasGpsSignal')} />
      <TextAction
        label="Latitude, longitude"
        action="Move"
        onSubmit={movePosition}
      />
    </Section>
  );
}

const FORECASTS: Options<SimulatedForecast> = [
  ['default', 'Default'],
  ...listOptions([-15, -5, 5, 18, 24, 30, 35, 42], ' °C'),
  ['failing', 'Failing'],
];

export function WorldSection(props: SectionProps) {
  const { handle, output } = props;
  const [forecast, setForecast] = useState<SimulatedForecast>('default');
  return (
    <Section
      title={`Time and weather · ${format(output.nowMs, 'EEE HH:mm:ss')}`}
    >
      <Select
        label="Clock rate"
        options={listOptions([0, 1, 5, 20, 60], '×')}
        {...bindSetting(props, 'timeScale')}
      />
      <TextAction
        label="Date and time"
        type="datetime-local"
        action="Set"
        initialText={format(output.nowMs, "yyyy-MM-dd'T'HH:mm")}
        onSubmit={text => handle.setTime(new Date(text).getTime())}
      />
      <Select
        label="Forecast"
        options={FORECASTS}
        value={forecast}
        onChange={value =>
          handle.setForecast(value).then(() => setForecast(value))
        }
      />
    </Section>
  );
}

const HEART_RATES: Options<number | null> = [
  [null, 'None'],
  ...listOptions([70, 95, 120, 140, 160, 180], ' bpm'),
];
const BLUETOOTH_STATES: Options<BluetoothState> = [
  ['on', 'On'],
  ['off', 'Off'],
  ['unsupported', 'Unsupported'],
];

export function SensorSection(props: SectionProps) {
  return (
    <Section title="Sensors">
      <Select
        label="Strap pulse"
        options={HEART_RATES}
        {...bindSetting(props, 'heartRateBpm')}
      />
      <Toggle
        label="Strap touches skin"
        {...bindSetting(props, 'hasSkinContact')}
      />
      <Toggle
        label="Strap in range"
        {...bindSetting(props, 'isStrapInRange')}
      />
      <Select
        label="Bluetooth radio"
        options={BLUETOOTH_STATES}
        {...bindSetting(props, 'bluetoothState')}
      />
      <Select
        label="Wrist pulse"
        options={HEART_RATES}
        {...bindSetting(props, 'wearableHeartRateBpm')}
      />
      <Toggle
        label="Wearable in range"
        {...bindSetting(props, 'isWearableConnected')}
      />
    </Section>
  );
}

export function PhoneSection(props: SectionProps) {
  const { handle, output } = props;
  return (
    <Section title="Phone">
      <Toggle label="Network" {...bindSetting(props, 'isOnline')} />
      <Toggle label="Screen locked" {...bindSetting(props, 'isScreenLocked')} />
      <TextAction
        label="Phrase for the microphone"
        action="Say"
        initialText="route me to a coffee shop"
        isDisabled={!output.isListening}
        onSubmit={handle.sayPhrase}
      />
      <TextAction label="Deep link" action="Open" onSubmit={handle.openLink} />
      <div className="simulator-row">
        <button onClick={handle.runBackgroundRefresh}>
          Background refresh
        </button>
        <button onClick={() => location.reload()}>Kill app</button>
      </div>
    </Section>
  );
}

const PERMISSION_STATUSES: Options<PermissionStatus> = [
  ['granted', 'Granted'],
  ['undetermined', 'Ask, then allow'],
  ['denied', 'Ask, then refuse'],
  ['blocked', 'Blocked'],
];

export function PermissionSection({ handle, settings }: SectionProps) {
  return (
    <Section title="Permissions">
      {PERMISSION_NAMES.map(name => (
        <Select
          key={name}
          label={name[0].toUpperCase() + name.slice(1)}
          options={PERMISSION_STATUSES}
          value={settings.permissions[name] ?? 'granted'}
          onChange={status =>
            handle.configure({ permissions: { [name]: status } })
          }
        />
      ))}
    </Section>
  );
}
