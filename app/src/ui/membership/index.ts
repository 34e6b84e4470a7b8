export { useTier } from './useTier';
export { useUpgrade } from './useUpgrade';
