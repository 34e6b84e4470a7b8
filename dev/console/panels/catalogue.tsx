import { drawingSVG, ean13 } from 'bwip-js/browser';
import { useState } from 'react';
import { GUJI, PLAIN_COFFEE, UNKNOWN_CODE, withCheckDigit } from '../../seed/sampleCoffees';
import { Action, Choice, Row, Section } from '../controls';

const CODES = {
  Known: GUJI.barcode,
  'Known, no notes': PLAIN_COFFEE.barcode,
  Unknown: UNKNOWN_CODE,
  'A book': withCheckDigit('978999999999'),
};
type Sample = keyof typeof CODES;

function pictureOf(text: string): string {
  const options = {
    bcid: 'ean13',
    text,
    includetext: true,
    padding: 10,
    backgroundcolor: 'FFFFFF',
  };
  return `data:image/svg+xml,${encodeURIComponent(ean13(options, drawingSVG()))}`;
}

export function CataloguePanel() {
  const [sample, setSample] = useState<Sample>('Known');
  const code = CODES[sample];
  return (
    <Section title="Sample barcodes">
      <Choice
        label="Photograph one and show it to the webcam"
        options={Object.keys(CODES) as Sample[]}
        value={sample}
        onChange={setSample}
      />
      <img src={pictureOf(code)} alt={`Barcode ${code}`} width={200} />
      <Row>
        <Action label="Copy its digits" run={() => navigator.clipboard.writeText(code)} />
      </Row>
    </Section>
  );
}
