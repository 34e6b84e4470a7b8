import { serverOnly, type Row } from '../row';

export const rows: Row[] = [serverOnly('adCandidates')];
