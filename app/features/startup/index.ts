export { AppFrame } from './components/AppFrame';
export { useStartup } from './hooks/useStartup';
export { DatabaseErrorScreen } from './screens/DatabaseErrorScreen';
