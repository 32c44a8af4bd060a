export { renderWithAdSlot } from './components/AdSlot';
