import type { BaseQueryApi } from '@reduxjs/toolkit/query';

import type { DataContext } from '@app/db/DataContext';
import type { UndoRecord } from '@app/db/writes/itemUpdates';
import {
  type OperationError,
  toOperationError,
} from '@app/domain/operationError';

import { setUndoRecord } from './undoSlice';

type Operation<Argument, Result> = (
  context: DataContext,
  argument: Argument,
  queryApi: BaseQueryApi,
) => Promise<Result>;

type QueryFunction<Argument, Result> = (
  argument: Argument,
  queryApi: BaseQueryApi,
) => Promise<{ data: Result } | { error: OperationError }>;

/** Creates a `queryFn` that converts exceptions to errors, and reports the unexpected ones. */
export function defineRead<Result, Argument = void>(
  operation: Operation<Argument, Result>,
): QueryFunction<NoInfer<Argument>, Result> {
  return async (argument, queryApi) => {
    const context = queryApi.extra as DataContext;
    try {
      // RTK Query rejects `data: undefined`, which a void operation would produce.
      return {
        data: ((await operation(context, argument, queryApi)) ??
          null) as Result,
      };
    } catch (exception) {
      const error = toOperationError(exception);
      if (error.code !== 'validation') {
        context.crashReporter.captureException(exception);
      }
      return { error };
    }
  };
}

/** Creates a `queryFn` that runs in the write queue and keeps the undo record. */
export function defineAuxiliaryWrite<Result, Argument = void>(
  write: Operation<Argument, Result>,
): QueryFunction<NoInfer<Argument>, Result> {
  return defineRead<Result, Argument>((context, argument, queryApi) =>
    context.enqueueWrite(() => write(context, argument, queryApi)),
  );
}

/** Creates the `queryFn` of a user's write, which drops the undo record. */
export function defineWrite<Result, Argument = void>(
  write: Operation<Argument, Result>,
): QueryFunction<NoInfer<Argument>, Result> {
  return defineAuxiliaryWrite(async (context, argument: Argument, queryApi) => {
    const result = await write(context, argument, queryApi);
    queryApi.dispatch(setUndoRecord(null));
    return result;
  });
}

/** Creates the `queryFn` of a write that replaces the undo record. It returns the changed item ids. */
export function defineUndoableWrite<Argument>(
  write: Operation<Argument, UndoRecord>,
): QueryFunction<Argument, string[]> {
  return defineAuxiliaryWrite(async (context, argument: Argument, queryApi) => {
    const record = await write(context, argument, queryApi);
    queryApi.dispatch(setUndoRecord(record));
    return record.previousItems.map(item => item.id);
  });
}
