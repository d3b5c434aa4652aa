import { GPS_MODES, useControls } from './controls';
import { addSampleSightings } from './sample-sightings';

const SAMPLE_SIZES = [40, 1000];

export function ControlPanel() {
  const { gps, online } = useControls();
  return (
    <aside id="controls" aria-label="Stand-in controls">
      <h2>Wingseed in a browser</h2>
      <p>These stand in for the phone’s GPS and connection. The map is drawn from outlines.</p>
      <fieldset>
        <legend>Location</legend>
        {(Object.keys(GPS_MODES) as (typeof gps)[]).map((mode) => (
          <label key={mode}>
            <input
              type="radio"
              name="gps"
              checked={gps === mode}
              onChange={() => useControls.setState({ gps: mode })}
            />
            {GPS_MODES[mode]}
          </label>
        ))}
      </fieldset>
      <fieldset>
        <legend>Connection</legend>
        <label>
          <input
            type="checkbox"
            checked={!online}
            onChange={() => useControls.setState({ online: !online })}
          />
          No connection
        </label>
      </fieldset>
      <fieldset>
        <legend>Sample sightings</legend>
        {SAMPLE_SIZES.map((count) => (
          <button key={count} onClick={() => void addSampleSightings(count)}>
            Add {count.toLocaleString()}
          </button>
        ))}
      </fieldset>
    </aside>
  );
}
