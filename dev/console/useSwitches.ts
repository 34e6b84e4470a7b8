import { useEffect, useState } from 'react';
import { readSwitches, watchSwitches } from '../standIns/switches';

export function useSwitches() {
  const [switches, show] = useState(readSwitches);
  useEffect(() => watchSwitches(show), []);
  return switches;
}
