import type { Meta, StoryObj } from '@storybook/react-native';
import { SensorPairingView } from './SensorPairingScreen.view';

const pairedDevice = { id: 'strap', name: 'Chest strap' };

const meta = {
  title: 'Guardian/Pairing',
  component: SensorPairingView,
  args: {
    status: 'idle',
    pairedDevice: null,
    foundDevices: [],
    bpm: null,
    onScan: () => {},
    onPair: () => {},
    onForget: () => {},
    onOpenSettings: () => {},
    onBack: () => {},
  },
} satisfies Meta<typeof SensorPairingView>;
export default meta;
type Story = StoryObj<typeof meta>;

export const Unpaired: Story = {};
export const Scanning: Story = { args: { status: 'scanning' } };
export const Found: Story = {
  args: {
    status: 'finished',
    foundDevices: [
      pairedDevice,
      { id: 'watch', name: 'Running watch with a very long name 4F2A91C0' },
      { id: 'unnamed', name: null },
    ],
  },
};
export const NothingFound: Story = { args: { status: 'finished' } };
export const ScanFailed: Story = { args: { status: 'failed' } };
export const BluetoothOff: Story = { args: { status: 'bluetoothOff' } };
export const PermissionDenied: Story = { args: { status: 'permissionDenied' } };
export const Unsupported: Story = { args: { status: 'unsupported' } };
export const Connecting: Story = {
  args: { status: 'connecting', pairedDevice },
};
export const Connected: Story = {
  args: { status: 'connected', pairedDevice, bpm: 74 },
};
export const NoSkinContact: Story = {
  args: { status: 'noContact', pairedDevice },
};
export const SignalLost: Story = {
  args: { status: 'signalLost', pairedDevice },
};
