import { removeListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { keptScansResolved } from '../../../core/catalogue';
import { listen } from '../../../core/runtime';
import { showToast } from '../../design';
import { useAppDispatch, useAppNavigation } from '../../runtime';

/** Tells the member, wherever they are, that the codes they scanned offline have been looked up. */
export function ResolvedScansToast() {
  const { t } = useTranslation('catalogue');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  useEffect(() => {
    const action = { label: t('shelf.title'), onPress: () => navigation.navigate('Shelf') };
    const listener = {
      actionCreator: keptScansResolved,
      effect: ({ payload: count }: { payload: number }) =>
        showToast(t('shelf.resolved', { count }), { tone: 'success', action }),
    };
    dispatch(listen(listener));
    return () => void dispatch(removeListener(listener));
  }, [dispatch, navigation, t]);
  return null;
}
