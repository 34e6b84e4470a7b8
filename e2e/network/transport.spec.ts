import { devStack, functionsUrlOf } from '../../dev/addresses';
import { expect, test } from '../support';

const CALLS = [
  ['no envelope', 'hello', 'invalid-input'],
  ['an unknown operation', { operation: 'constructor', input: {} }, 'not-found'],
  ['no token', { operation: 'dealCards', input: {} }, 'signed-out'],
  ['no input', { operation: 'requestCode' }, 'invalid-input'],
  [
    'megabytes of input',
    { operation: 'requestCode', input: { email: 'x'.repeat(5_000_000), language: 'tr' } },
    'invalid-input',
  ],
];

test('over HTTP, a malformed call is answered with a coded refusal', async ({ request }) => {
  for (const [fault, data, code] of CALLS) {
    const response = await request.post(`${functionsUrlOf(devStack())}/api`, { data: { data } });
    expect(await response.json(), fault).toMatchObject({ error: { details: { code } } });
  }
});
