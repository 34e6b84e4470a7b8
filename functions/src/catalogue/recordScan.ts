import { catalogueOperations } from '@bahane/domain';
import { operation } from '../runtime';
import { changeShelf } from './changeShelf';
import { readApprovedCoffee } from './readCoffee';

export const recordScan = operation(
  catalogueOperations.recordScan,
  async (backend, caller, scan) => {
    await readApprovedCoffee(backend.db, scan.coffeeId);
    await changeShelf(backend, caller, scan.coffeeId, (item, now) => {
      const scannedAt = Math.max(Math.min(scan.scannedAt, now), item.scannedAt ?? 0);
      return { scannedAt, touchedAt: Math.max(scannedAt, item.touchedAt) };
    });
  },
);
