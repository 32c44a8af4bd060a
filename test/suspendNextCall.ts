import { flushUpdates } from './userActions';

/** Suspends the next call of `mock`. Returns a function that resumes it. */
export function suspendNextCall(mock: jest.Mock) {
  const implementation = mock.getMockImplementation();
  let resumeCall;
  const resumption = new Promise(resolve => {
    resumeCall = resolve;
  });
  mock.mockImplementationOnce(async (...callArguments) => {
    await resumption;
    return implementation(...callArguments);
  });
  return () => flushUpdates(resumeCall);
}
