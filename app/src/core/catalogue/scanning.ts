import type { Barcode, Coffee } from '@bahane/domain';
import { createAction, createSelector } from '@reduxjs/toolkit';
import { problemOf, type State, type UseCase } from '../runtime';
import { catalogueApi } from './endpoints';
import { scanDropped, scanKept, selectKeptScans, type KeptScan } from './keptScans';
import { selectSeenByCode } from './seenCoffees';
import { shelfApi } from './shelf';

/** `kept` means that the server could not be asked: the code may well be known. */
export type ScanResult = { kind: 'found'; coffee: Coffee } | { kind: 'unknown' | 'kept' };

/** This many codes that had been waiting for a connection now have their answers. */
export const keptScansResolved = createAction<number>('keptScans/resolved');

const lookUp =
  ({ gtins }: KeptScan): UseCase<Promise<ScanResult>> =>
  async (dispatch, getState) => {
    const seen = selectSeenByCode(getState(), gtins);
    if (seen) return { kind: 'found', coffee: seen };
    const request = dispatch(
      catalogueApi.endpoints.coffeeByCode.initiate(gtins, { forceRefetch: true }),
    );
    const { data: coffee, isSuccess } = await request;
    request.unsubscribe();
    if (!isSuccess) return { kind: 'kept' };
    return coffee ? { kind: 'found', coffee } : { kind: 'unknown' };
  };

/** Moves a scan from the phone to the server's shelf. After a failure it stays, for the next try. */
const file =
  (scan: KeptScan, result: ScanResult): UseCase<Promise<void>> =>
  async (dispatch) => {
    if (result.kind === 'kept') return;
    dispatch(scanKept({ ...scan, isUnknown: result.kind === 'unknown' }));
    if (result.kind !== 'found') return;
    const record = { coffeeId: result.coffee.id, scannedAt: scan.scannedAt };
    const { error } = await dispatch(
      shelfApi.endpoints.recordScan.initiate(record, { track: false }),
    );
    if (!error || problemOf(error).code === 'not-found') dispatch(scanDropped(scan));
  };

/** Answers as soon as the coffee is known; the shelf follows in the background. */
export const scanBarcode =
  ({ gtins }: Pick<Barcode, 'gtins'>): UseCase<Promise<ScanResult>> =>
  async (dispatch, _getState, { clock }) => {
    const scan = { gtins, scannedAt: clock.now(), isUnknown: false };
    dispatch(scanKept(scan));
    const result = await dispatch(lookUp(scan));
    void dispatch(file(scan, result));
    return result;
  };

/** Asks about the scans that wait and, if wanted, again about codes that were unknown. */
export const resolveKeptScans =
  ({ unknownToo }: { unknownToo: boolean }): UseCase<Promise<void>> =>
  async (dispatch, getState) => {
    const due = selectKeptScansWithCoffee(getState()).filter(
      ({ scan }) => unknownToo || !scan.isUnknown,
    );
    const news = await Promise.all(
      due.map(async ({ scan, coffee }) => {
        const result = await dispatch(lookUp(scan));
        await dispatch(file(scan, result));
        return !coffee && !scan.isUnknown && result.kind !== 'kept';
      }),
    );
    const count = news.filter(Boolean).length;
    if (count > 0) dispatch(keptScansResolved(count));
  };

export const selectKeptScansWithCoffee = createSelector(
  [(state: State) => selectKeptScans(state), (state: State) => state.seenCoffees],
  (scans, seenCoffees) =>
    scans.map((scan) => ({ scan, coffee: selectSeenByCode({ seenCoffees }, scan.gtins) })),
);
