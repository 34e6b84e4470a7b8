import type { PushContent } from '@bahane/domain';
import type { Stop, UseCase } from '../runtime';
import { pushSlice } from './pushSlice';

const { changed } = pushSlice.actions;

/** Clears a screen's pushes from the tray, and keeps new ones quiet until stopped. */
export const silencePushes =
  (path: string): UseCase<Stop> =>
  (dispatch, getState, { push }) => {
    dispatch(changed({ silencedPath: path }));
    void push.dismiss(path);
    return () => {
      if (getState().push.silencedPath === path) dispatch(changed({ silencedPath: null }));
    };
  };

/** Reports the pushes that arrive in front and are news to the member. */
export const watchPushes =
  (onNews: (content: PushContent) => void): UseCase<Stop> =>
  (_dispatch, getState, { push }) =>
    push.onMessage((content) => {
      if (content.path !== getState().push.silencedPath) onNews(content);
    });
