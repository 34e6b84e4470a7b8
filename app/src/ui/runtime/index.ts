export * from './routes';
export { PortsContext, useAppDispatch, useAppSelector, useIsOnline, usePorts } from './store';
export { useAttempt } from './useAttempt';
export { useLanguage } from './useLanguage';
export { useLive } from './useLive';
export { useNow } from './useNow';
export { usePhotoUrl } from './usePhotoUrl';
export { useProblemText } from './useProblemText';
export { useTimeText } from './useTimeText';
