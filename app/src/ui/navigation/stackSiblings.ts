import type {
  NavigationAction,
  ParamListBase,
  Router,
  StackNavigationState,
} from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate/isEqual';

type StackState = StackNavigationState<ParamListBase>;

function opensSibling({ routes }: StackState, { type, payload }: NavigationAction): boolean {
  const { name, params }: { name?: string; params?: object } = payload ?? {};
  const top = routes.at(-1);
  return (
    type === 'NAVIGATE' && name !== 'Tabs' && name === top?.name && !isEqual(params, top?.params)
  );
}

/**
 * A link or a push to another chat would take the open chat's place, and likewise for any screen.
 * It opens on top instead, so that Back returns to what the member was doing.
 */
export const stackSiblings = <Action extends NavigationAction>(
  router: Router<StackState, Action>,
): Partial<typeof router> => ({
  getStateForAction: (state, action, options) =>
    router.getStateForAction(
      state,
      opensSibling(state, action) ? { ...action, type: 'PUSH' } : action,
      options,
    ),
});
