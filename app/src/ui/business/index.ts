export { useOpenHolding } from './useOpenHolding';
