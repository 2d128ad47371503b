import { type ReactElement, useState } from 'react';
import { DEMO_DRIVES } from '../demo/drives';
import { DEMO_LOGIN } from '../demo/login';
import type { Preview } from './create-preview';
import { type DriveName, LOCATION_SETTINGS, type LocationSetting } from './phone-controls';

const DRIVE_NAMES = Object.keys(DEMO_DRIVES) as DriveName[];

export function ControlPanel({ preview: { controls, server, services } }: { preview: Preview }): ReactElement {
  const [isDriving, setIsDriving] = useState(false);

  function playFixes(deliverFixes: () => Promise<void>): void {
    setIsDriving(true);
    void deliverFixes().finally(() => setIsDriving(false));
  }

  return (
    <aside className="controls" aria-label="Preview controls">
      <h1>Phone preview</h1>
      <p>
        Server: {server ? 'in memory' : services.http.defaults.baseURL}
        <br />
        Test login: <code>{DEMO_LOGIN.email}</code> / <code>{DEMO_LOGIN.password}</code>
      </p>
      <fieldset disabled={isDriving}>
        <legend>While a trip runs</legend>
        {DRIVE_NAMES.map((driveName) => (
          <button key={driveName} onClick={() => playFixes(() => controls.driveRoute(driveName))}>
            Drive {driveName}
          </button>
        ))}
        <button onClick={() => playFixes(controls.parkCar)}>Stand still</button>
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <label>
          Airplane mode
          <input type="checkbox" onChange={(event) => controls.setAirplaneMode(event.target.checked)} />
        </label>
        <label>
          Location
          <select onChange={(event) => controls.setLocation(event.target.value as LocationSetting)}>
            {Object.keys(LOCATION_SETTINGS).map((setting) => (
              <option key={setting}>{setting}</option>
            ))}
          </select>
        </label>
      </fieldset>
      <p>Reloading the page resets the phone.</p>
    </aside>
  );
}
