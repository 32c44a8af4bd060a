import { type ReactElement, useSyncExternalStore } from 'react';

import { formatDate, pluralize } from '@app/domain/formatting';

import { clearScenarioStorage } from '../browserStorage';
import {
  getDeviceState,
  getDeviceTime,
  subscribeToDeviceState,
  updateDeviceState,
} from '../deviceState';
import { type ScenarioName, scenarioName } from '../scenario';

const SCENARIO_LABELS: Record<ScenarioName, string> = {
  default: 'Your data',
  demo: 'Sample home',
  large: 'Huge home',
  corrupt: 'Damaged data',
};

const CLOCK_STEPS_IN_DAYS = [1, 30, 200];

const DEVICE_TOGGLES = [
  { name: 'isPermissionDenied', label: 'Deny permissions' },
  { name: 'isOffline', label: 'Airplane mode' },
  { name: 'hasStorageErrors', label: 'Storage errors' },
] as const;

async function resetScenario(): Promise<void> {
  await clearScenarioStorage();
  window.location.reload();
}

export function ControlPanel(): ReactElement {
  const deviceState = useSyncExternalStore(
    subscribeToDeviceState,
    getDeviceState,
  );
  return (
    <aside className="panel" aria-label="Preview controls">
      <h2>Scenario</h2>
      <nav>
        {Object.entries(SCENARIO_LABELS).map(([name, label]) => (
          <a
            key={name}
            href={`?scenario=${name}`}
            aria-current={name === scenarioName}
          >
            {label}
          </a>
        ))}
      </nav>
      <h2>Clock · {formatDate(getDeviceTime())}</h2>
      <div>
        {CLOCK_STEPS_IN_DAYS.map(dayCount => (
          <button
            key={dayCount}
            onClick={() =>
              updateDeviceState({ dayOffset: deviceState.dayOffset + dayCount })
            }
          >
            +{pluralize(dayCount, 'day')}
          </button>
        ))}
        <button onClick={() => updateDeviceState({ dayOffset: 0 })}>
          Real date
        </button>
      </div>
      <h2>Phone</h2>
      {DEVICE_TOGGLES.map(({ name, label }) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={deviceState[name]}
            onChange={() => updateDeviceState({ [name]: !deviceState[name] })}
          />
          {label}
        </label>
      ))}
      <button className="reset" onClick={resetScenario}>
        Reset this scenario
      </button>
    </aside>
  );
}
