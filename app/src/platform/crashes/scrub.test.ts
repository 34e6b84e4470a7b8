import { expect, it } from 'vitest';
import { scrub } from './scrub';

const PRIVATE = 'deniz@bahane.test';
const stacktrace = { frames: [{ filename: 'app:///main.jsbundle', lineno: 1, colno: 4021 }] };
const build = {
  release: 'app.bahane@1.0.0+7',
  dist: '7',
  debug_meta: {
    images: [{ type: 'sourcemap', debug_id: 'd1', code_file: 'app:///main.jsbundle' }],
  },
};

const scrubbed = scrub({
  ...build,
  message: PRIVATE,
  transaction: PRIVATE,
  user: { email: PRIVATE },
  request: { url: PRIVATE },
  tags: { any: PRIVATE },
  extra: { any: PRIVATE },
  breadcrumbs: [{ message: PRIVATE }],
  fieldOfALaterRelease: PRIVATE,
  contexts: {
    os: { name: 'iOS' },
    device: { model: 'iPhone15,2', name: PRIVATE },
    any: { PRIVATE },
  },
  exception: { values: [{ type: 'TypeError', value: PRIVATE, stacktrace }] },
});

it('lets no text of a member through, wherever in the event it lies', () => {
  expect(JSON.stringify(scrubbed)).not.toContain(PRIVATE);
});

it('keeps what locates the fault and pairs it with its source map', () => {
  expect(scrubbed).toEqual({
    ...build,
    contexts: { os: { name: 'iOS' }, device: { model: 'iPhone15,2' } },
    exception: { values: [{ type: 'TypeError', stacktrace }] },
  });
});
