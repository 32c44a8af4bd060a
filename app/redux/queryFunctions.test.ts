import { ValidationError } from '@app/domain/validation';

import { defineRead } from './queryFunctions';

async function runFailingRead(exception: Error) {
  const crashReporter = { captureException: jest.fn() };
  const runQuery = defineRead(() => Promise.reject(exception));
  await runQuery(undefined, { extra: { crashReporter } });
  return crashReporter;
}

it('reports an unexpected exception', async () => {
  const exception = new Error('disk I/O error');

  const { captureException } = await runFailingRead(exception);

  expect(captureException).toHaveBeenCalledWith(exception);
});

it('does not report a ValidationError', async () => {
  const exception = new ValidationError({ name: 'required' });

  const { captureException } = await runFailingRead(exception);

  expect(captureException).not.toHaveBeenCalled();
});
