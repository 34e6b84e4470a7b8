import { moderationOperations, Refusal } from '@bahane/domain';
import { operation } from '../runtime';

export const exportData = operation(
  moderationOperations.exportData,
  async (backend, { id }, { after }) => {
    // A token outlives a deleted account.
    const { users } = await backend.auth.getUsers([{ uid: id }]);
    if (users.length === 0) throw new Refusal('signed-out');

    const paths = new Map(after.map(({ heading, path }) => [heading, path]));
    const due = backend.steps
      .flatMap((steps) => Object.entries(steps.exportData?.(backend, id) ?? {}))
      .filter(([heading]) => paths.size === 0 || paths.has(heading));
    const parts = await Promise.all(
      due.map(async ([heading, read]) => ({ heading, ...(await read(paths.get(heading))) })),
    );
    return {
      exportedAt: backend.clock.now(),
      sections: Object.fromEntries(parts.map(({ heading, content }) => [heading, content])),
      next: parts.flatMap(({ heading, next }) => (next ? { heading, path: next } : [])),
    };
  },
);
