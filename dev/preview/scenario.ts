const SCENARIO_NAMES = ['default', 'demo', 'large', 'corrupt'] as const;

export type ScenarioName = (typeof SCENARIO_NAMES)[number];

const searchParams = new URLSearchParams(window.location.search);

export const scenarioName: ScenarioName =
  SCENARIO_NAMES.find(name => name === searchParams.get('scenario')) ??
  'default';

/** The size of the large scenario, which `&items=` overrides. */
export const largeItemCount = Number(searchParams.get('items')) || 10_000;

/** Prefixes every browser storage key, so that scenarios share no data. */
export const storageNamespace =
  scenarioName === 'large'
    ? `tuckaway-large-${largeItemCount}`
    : `tuckaway-${scenarioName}`;
