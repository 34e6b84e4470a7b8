export { PushPrompt } from './PushPrompt';
export { useSilencedPushes } from './useSilencedPushes';
