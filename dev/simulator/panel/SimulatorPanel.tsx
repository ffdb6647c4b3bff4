import './simulator.css';

import { useEffect, useState } from 'react';
import type { SimulatorHandle } from '../handle';
import { AccountSection } from './AccountSection';
import {
  MovementSection,
  PermissionSection,
  PhoneSection,
  SensorSection,
  WorldSection,
} from './inputSections';
import { OutputSection } from './OutputSection';

// The fakes only record their calls, so the panel polls them.
const POLL_INTERVAL_MS = 200;

export function SimulatorPanel({ handle }: { handle: SimulatorHandle }) {
  const [output, setOutput] = useState(handle.getOutput);
  const refreshOutput = () => setOutput(handle.getOutput());
  useEffect(() => {
    const timer = setInterval(
      () => setOutput(handle.getOutput()),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [handle]);

  const props = { handle, output, settings: handle.getSettings() };
  return (
    <aside
      className="simulator"
      aria-label="Simulator"
      onChange={refreshOutput}
    >
      <MovementSection {...props} />
      <WorldSection {...props} />
      <OutputSection {...props} />
      <AccountSection {...props} />
      <PhoneSection {...props} />
      <SensorSection {...props} />
      <PermissionSection {...props} />
    </aside>
  );
}
