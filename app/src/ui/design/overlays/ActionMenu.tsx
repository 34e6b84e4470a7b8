import { ListRow } from '../content/ListRow';
import type { Action } from '../controls/Button';
import { Stack } from '../foundation/Stack';
import { Sheet, type Closable } from './Sheet';

export interface MenuAction extends Omit<Action, 'busy'> {
  subtitle?: string;
  danger?: boolean;
}

interface ActionMenuProps extends Closable {
  title: string;
  actions: readonly MenuAction[];
}

/** Closes itself, then runs the chosen action. */
export function ActionMenu({ actions, ...sheet }: ActionMenuProps) {
  return (
    <Sheet {...sheet}>
      <Stack>
        {actions.map(({ label, onPress, ...row }) => (
          <ListRow
            key={label}
            {...row}
            title={label}
            trailing={null}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
