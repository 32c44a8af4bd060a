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

async function resetScenario(): Promise<void> {
  await clearScenarioStorage();
  window.location.reload();
}

export function ControlPanel(): ReactElement {
  const { dayOffset, isPermissionDenied, isOffline } = useSyncExternalStore(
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
              updateDeviceState({ dayOffset: dayOffset + dayCount })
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
      <label>
        <input
          type="checkbox"
          checked={isPermissionDenied}
          onChange={() =>
            updateDeviceState({ isPermissionDenied: !isPermissionDenied })
          }
        />
        Deny permissions
      </label>
      <label>
        <input
          type="checkbox"
          checked={isOffline}
          onChange={() => updateDeviceState({ isOffline: !isOffline })}
        />
        Airplane mode
      </label>
      <button className="reset" onClick={resetScenario}>
        Reset this scenario
      </button>
    </aside>
  );
}
