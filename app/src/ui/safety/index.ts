export { SafetyMenu } from './SafetyMenu';
export { useUnblocked } from './useUnblocked';
