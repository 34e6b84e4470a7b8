import { useTranslation } from 'react-i18next';
import { selectMessageUnderWay, type MessageRow } from '../../../core/chat';
import { useAppSelector } from '../../runtime';

const BYTES_PER_KB = 1000;

/** Where an own photo is on its way out. A callable reports no bytes, so there is no percentage. */
export function usePhotoStage(outgoing: MessageRow['outgoing']): string | undefined {
  const { t } = useTranslation('chat');
  const isUnderWay = useAppSelector(
    (state) => outgoing !== undefined && selectMessageUnderWay(state)?.id === outgoing.id,
  );
  if (outgoing?.kind !== 'photo' || outgoing.status !== 'sending') return undefined;
  const size = Math.ceil(outgoing.photo.length / BYTES_PER_KB);
  return isUnderWay ? t('photo.uploading', { size }) : t('photo.queued');
}
