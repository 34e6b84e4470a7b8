import { encode } from '@googlemaps/polyline-codec';
import { writeFileSync } from 'node:fs';
import { openSources, SEAS } from './sources';

const OUTPUT = 'dev/standIns/map/sea.json';
const decimals = 4;

const polygons = openSources()
  .trace(`-i ${SEAS} -clip bbox=22,33,46,47.5`)
  .map((rings) => rings.map((ring) => encode(ring, decimals)));
const credit = '© OpenStreetMap contributors, ODbL 1.0';
writeFileSync(OUTPUT, `${JSON.stringify({ credit, decimals, polygons }, null, 2)}\n`);
console.log(`Wrote the seas around Turkey to ${OUTPUT}`);
