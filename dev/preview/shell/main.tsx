import './shell.css';

import { useState } from 'react';
import { SimulatorPanel } from '../../simulator/panel/SimulatorPanel';
import { createPageRoot } from '../environment';
import { DEFAULT_DISPLAY, DisplayControls } from './DisplayControls';
import { StoryList } from './StoryList';

/** The phone is an iframe, so that the app's window size and its modals are the phone's. */
function Shell() {
  const [display, setDisplay] = useState(DEFAULT_DISPLAY);
  const [handles, setHandles] = useState<
    Partial<Pick<Window, 'simulator' | 'stories'>>
  >({});
  const [phoneLoadCount, setPhoneLoadCount] = useState(0);
  return (
    <main className="shell">
      <iframe
        title="Phone"
        className="phone"
        src={`${display.page === 'app' ? 'phone' : 'stories'}.html?fontScale=${display.fontScale}`}
        key={display.width}
        style={{
          width: Number(display.width),
          colorScheme: display.colorScheme,
        }}
        onLoad={({ currentTarget: { contentWindow } }) => {
          setPhoneLoadCount(count => count + 1);
          setHandles({
            simulator: contentWindow?.simulator,
            stories: contentWindow?.stories,
          });
        }}
      />
      {handles.simulator && (
        // A reloaded phone page has new simulated devices, so the watch reloads with it.
        <div key={phoneLoadCount} className="wearable">
          <iframe title="Watch" src="wearable.html" />
        </div>
      )}
      <div className="side-panel">
        <DisplayControls display={display} onChange={setDisplay} />
        {handles.simulator && <SimulatorPanel handle={handles.simulator} />}
        {handles.stories && <StoryList handle={handles.stories} />}
      </div>
    </main>
  );
}

createPageRoot().render(<Shell />);
