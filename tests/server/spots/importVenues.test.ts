import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spotsOperations } from '@bahane/domain';
import { venues } from '@bahane/functions/src/spots';
import { expect, it, onTestFinished } from 'vitest';
import { runImport } from '../../../ops/import/runImport';
import { venueImporter } from '../../../ops/import/venues';
import { useStage } from '../../support/stage';

const stage = useStage();

async function importing(...lines) {
  const folder = await mkdtemp(join(tmpdir(), 'venues-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = join(folder, 'cafes.csv');
  await writeFile(file, lines.join('\n'));
  const said = [];
  const report = (line, message) => said.push(`${line}: ${message}`);
  return {
    tally: await runImport(venueImporter, file, { db: stage.db, now: stage.now(), report }),
    said,
  };
}

const listed = async () =>
  (
    await stage.call(await stage.addMember(), spotsOperations.listVenues, {
      position: { lat: 40.98, lng: 29.02 },
    })
  ).venues;

it('places cafes by position, and names the hours and the rows that it could not read', async () => {
  const { tally, said } = await importing(
    'Ad;Enlem;Boylam;İlçe;opening_hours;methods',
    'Kuytu;40,9843;29,0251;ÜSKÜDAR;Fr 18:00-02:00;Pour over, espresso',
    'Liman;40.816;29.303;Gebze;sabahtan akşama;',
    'Swapped;29.0251;40.9843;;;',
    'Nowhere;;29.0251;;;',
  );
  expect(tally).toMatchObject({ added: 2, refused: 2 });
  expect(said).toEqual([
    expect.stringMatching(/^3: hours left unknown: "sabahtan akşama"/),
    expect.stringMatching(/^4: refused: .* not in Turkey/),
    expect.stringMatching(/^5: refused: .* not degrees/),
  ]);
  expect(await listed()).toMatchObject([
    {
      name: 'Kuytu',
      district: 'Üsküdar',
      methods: ['espresso', 'pourOver'],
      hours: [{ day: 4, opens: 1080, closes: 1560 }],
    },
    { name: 'Liman', cityId: '34', district: 'Tuzla', hours: null },
  ]);
});

it('updates a cafe on a second run, and keeps what members gave it', async () => {
  const header = 'osm_id,name,lat,lon,opening_hours';
  await importing(header, 'node/1,Kuytu,40.9843,29.0251,24/7', ',Liman,40.816,29.303,');
  const [before] = await listed();
  await venues(stage.db).doc(before.id).update({ recommendCount: 3 });

  const { tally } = await importing(
    header,
    'node/1,Kuytu Demleme,40.9843,29.0251,',
    ',Liman,40.816,29.303,',
  );
  expect(tally).toMatchObject({ added: 0, updated: 1, unchanged: 1 });
  expect((await listed())[0]).toEqual({ ...before, name: 'Kuytu Demleme', recommendCount: 3 });
});
