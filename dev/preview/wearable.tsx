import './device/device.css';
import {
  startWristController,
  WristApp,
} from '../../src/features/wearable/wrist';
import { createPageRoot } from './environment';

// The phone page owns the simulated devices. It opened this page, or is the shell's first frame.
const phoneWindow: Window = window.opener ?? window.parent.frames[0];

createPageRoot().render(
  <WristApp controller={startWristController(phoneWindow.wearablePlatform)} />,
);
