import { wantsNotice, type NoticeKind } from '@bahane/domain';
import { noticeChoices, notificationsApi, registerDevice } from '../../core/notifications';
import { useAppDispatch, useAttempt, useLive } from '../runtime';

/** One toggle. Switching it on also asks for the phone's permission, if that can still be asked. */
export function useNotice(kind: NoticeKind) {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const { data: choices } = useLive(noticeChoices);
  const [choose, { isLoading, originalArgs }] = notificationsApi.useChooseNoticeMutation();
  const isOn = isLoading && originalArgs ? originalArgs.wanted : wantsNotice(choices, kind);

  return {
    isKnown: choices !== undefined,
    isOn,
    set: async (wanted: boolean) => {
      if (wanted) void dispatch(registerDevice({ ask: true }));
      if (wanted !== isOn) await attempt(choose({ kind, wanted }));
    },
  };
}
