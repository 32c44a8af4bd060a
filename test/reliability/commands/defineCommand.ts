import fc from 'fast-check';

import { expectAppToMatchModel } from '../expectAppToMatchModel';
import type { HeadlessApp } from '../HeadlessApp';
import { type Model, STATUSES } from '../model/Model';

type CommandDefinition = {
  /** The relative frequency. */
  weight?: number;
  inputs?: Record<string, fc.Arbitrary<unknown>>;
  canRun?(model: Model, inputs): boolean;
  /** Applies one user action to both `app` and `model`. */
  run(model: Model, app: HeadlessApp, inputs): unknown;
};

/** An argument for `pickElement`, because inputs are generated before the model's lists exist. */
export const indexArbitrary = fc.nat(59);
export const indexesArbitrary = fc.array(indexArbitrary, {
  minLength: 1,
  maxLength: 4,
});
export const statusArbitrary = fc.constantFrom('stored', 'stored', ...STATUSES);

export function pickElement<Element>(elements: Element[], index: number) {
  return elements[index % elements.length];
}

export function pickItems(model: Model, indexes: number[]) {
  return [...new Set(indexes.map(index => pickElement(model.items, index)))];
}

export function getIds(records: { id: string }[]) {
  return records.map(record => record.id);
}

export const hasSpaces = (model: Model) => model.spaces.length > 0;
export const hasItems = (model: Model) => model.items.length > 0;

/** Defines a command that compares the app with the model after it has run. */
export function defineCommand(
  name: string,
  { weight = 1, inputs = {}, canRun = () => true, run }: CommandDefinition,
) {
  const arbitrary = fc.record(inputs).map(values => ({
    check: async model => canRun(model, values),
    async run(model, app) {
      await run(model, app, values);
      await expectAppToMatchModel(app, model);
    },
    toString: () => `\n${name}(${JSON.stringify(values)})`,
  }));
  return { arbitrary, weight };
}
