import type { SerializedError } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { OperationError } from '@app/domain/operationError';

/** RTK Query adds `SerializedError` to the error type of every endpoint. */
export type EndpointError = OperationError | SerializedError;

export type MutationResult = { error?: EndpointError };

export const ALL_TAGS = [
  'Space',
  'Item',
  'Draft',
  'Settings',
  'Today',
] as const;

/** The cache over SQLite. Each file in `endpoints/` injects one resource's endpoints. */
export const api = createApi({
  baseQuery: fakeBaseQuery<OperationError>(),
  tagTypes: ALL_TAGS,
  endpoints: () => ({}),
});
