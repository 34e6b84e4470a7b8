import { MAX_KEPT_SCANS, type Barcode } from '@bahane/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { orderBy } from 'es-toolkit/array/orderBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

/** A scan that is not on the server's shelf: not sent yet, or of a code that has no coffee. */
export interface KeptScan {
  gtins: Barcode['gtins'];
  scannedAt: number;
  /** True only once the server has said so. */
  isUnknown: boolean;
}

export const keptScansSlice = createSlice({
  name: 'keptScans',
  initialState: (): KeptScan[] => [],
  reducers: {
    scanKept(scans, { payload }: PayloadAction<KeptScan>) {
      const newestFirst = orderBy([payload, ...scans], ['scannedAt'], ['desc']);
      return uniqBy(newestFirst, ({ gtins }) => gtins[0]).slice(0, MAX_KEPT_SCANS);
    },
    scanDropped: (scans, { payload }: PayloadAction<{ gtins: string[] }>) =>
      scans.filter(({ gtins }) => !gtins.some((gtin) => payload.gtins.includes(gtin))),
  },
});

export const { scanKept, scanDropped } = keptScansSlice.actions;
export const selectKeptScans = (state: { keptScans: KeptScan[] }) => state.keptScans;

declare module '../runtime/context' {
  interface State {
    keptScans: KeptScan[];
  }
}
