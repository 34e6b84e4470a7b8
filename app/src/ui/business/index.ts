export { HoldingPicture } from './HoldingPicture';
export { useOpenHolding } from './useOpenHolding';
