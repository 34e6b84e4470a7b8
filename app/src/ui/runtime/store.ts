import { createContext, use } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline, type Dispatch, type Ports, type State } from '../../core/runtime';

export const useAppDispatch = useDispatch.withTypes<Dispatch>();
export const useAppSelector = useSelector.withTypes<State>();
export const useIsOnline = () => useAppSelector(selectIsOnline);

export const PortsContext = createContext<Ports | null>(null);

/** For ports that belong to the screen, such as pickers and the map. Data comes from the store. */
export function usePorts(): Ports {
  const ports = use(PortsContext);
  if (!ports) throw new Error('usePorts needs the provider that createApp mounts');
  return ports;
}
