export { PushPrompt } from './PushPrompt';
export { useNotice } from './useNotice';
export { useSilencedPushes } from './useSilencedPushes';
