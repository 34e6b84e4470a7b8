export { useTier } from './useTier';
