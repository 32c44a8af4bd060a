import { createEmitter } from '@dev/stand-ins/createEmitter';

export function createFakeAppLifecycle() {
  const foregroundEmitter = createEmitter();
  const backgroundEmitter = createEmitter();
  return {
    onForeground: foregroundEmitter.subscribe,
    emitForeground: foregroundEmitter.emit,
    onBackground: backgroundEmitter.subscribe,
    emitBackground: backgroundEmitter.emit,
  };
}
