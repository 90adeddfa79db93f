import {useEffect, useRef, useState} from 'react';

import {SCENARIOS} from '../scenarios';
import {readPreviewOptions} from './previewOptions';
import SimulationControls from './SimulationControls';

const POLL_INTERVAL_MS = 300;

/** The phone frame and the panel beside it. The app runs in the frame's own window. */
const PreviewPage = () => {
  const {scenarioId} = readPreviewOptions(window.location.search);
  const frameRef = useRef(null);
  const [frameState, setFrameState] = useState({});

  // Each poll also refreshes the notification shade and the system log.
  useEffect(() => {
    const timer = setInterval(
      () =>
        setFrameState({simulation: frameRef.current.contentWindow.simulation}),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <main>
      <iframe
        ref={frameRef}
        title="Picket"
        src={`./phone.html${window.location.search}`}
      />
      <aside>
        <h1>Picket preview</h1>
        <p>
          This is the real app, but its radios are simulated. Nothing here
          touches your computer’s network.
        </p>
        <h2>Scenario</h2>
        <nav className="choices">
          {Object.entries(SCENARIOS).map(([id, {label}]) => (
            <a
              key={id}
              href={`?scenario=${id}`}
              aria-current={id === scenarioId ? 'page' : undefined}>
              {label}
            </a>
          ))}
        </nav>
        {frameState.simulation && (
          <SimulationControls simulation={frameState.simulation} />
        )}
      </aside>
    </main>
  );
};

export default PreviewPage;
