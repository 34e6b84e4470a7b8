import { readFileSync } from 'node:fs';
import { init } from '@sentry/react-native';

it('stops before any service starts, naming each setting of .env.example that is missing', () => {
  const names = readFileSync('app/.env.example', 'utf8').match(/^BAHANE_\w+/gm);
  expect(() => jest.requireActual('@bahane/app')).toThrow(
    new Error(`These settings are missing or invalid: ${names.join(', ')}`),
  );
  expect(init).not.toHaveBeenCalled();
});
