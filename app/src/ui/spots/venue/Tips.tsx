import type { Tip, Venue } from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { spotsApi } from '../../../core/spots';
import { MemberAvatar, useOwnProfile } from '../../account';
import {
  Button,
  Card,
  IconButton,
  Row,
  Section,
  SectionPending,
  Stack,
  Text,
  useSheet,
  type MenuAction,
} from '../../design';
import { dotted, useTimeText } from '../../runtime';
import { SafetyMenu, useUnblocked } from '../../safety';
import { TipSheet } from './TipSheet';
import { useRecommendation } from './useRecommendation';

function TipCard({ tip: { author, text, writtenAt }, onMenu }: { tip: Tip; onMenu: () => void }) {
  const { t } = useTranslation('spots');
  const { day } = useTimeText();
  return (
    <Card gap="xs">
      <Row gap="sm">
        <MemberAvatar member={author} size={40} />
        <Stack flex>
          <Text variant="label">{author.displayName}</Text>
          <Text variant="caption" tone="secondary">
            {dotted(author.isBarista && t('tips.barista'), day(writtenAt, 'date'))}
          </Text>
        </Stack>
        <IconButton
          icon="more-horizontal"
          variant="plain"
          label={t('tips.menu', { name: author.displayName })}
          onPress={onMenu}
        />
      </Row>
      <Text variant="reading">{text}</Text>
    </Card>
  );
}

export function Tips({ venue }: { venue: Venue }) {
  const { t } = useTranslation('spots');
  const memberId = useOwnProfile().id;
  const own = useRecommendation(venue);
  const editor = useSheet();
  const [chosen, setChosen] = useState<Tip>();
  const list = spotsApi.useVenueTipsInfiniteQuery(venue.id);
  const tips = useUnblocked(
    list.data?.pages.flatMap((page) => page.tips),
    ({ author }) => author.id,
  );

  const write = {
    label: t(own.tip ? 'tips.edit' : 'tips.write'),
    icon: 'edit-2',
    disabled: own.disabled,
    onPress: editor.show,
  } as const;
  const remove: MenuAction = {
    label: t('tips.remove'),
    icon: 'trash-2',
    danger: true,
    onPress: own.recommend,
  };

  return (
    <Section title={t('tips.title')} action={own.isOwner ? undefined : write}>
      {tips?.map((tip) => <TipCard key={tip.id} tip={tip} onMenu={() => setChosen(tip)} />) ?? (
        <SectionPending query={list} rows={1} />
      )}
      {list.hasNextPage ? (
        <Button
          label={t('tips.more')}
          variant="tonal"
          compact
          busy={list.isFetchingNextPage}
          onPress={list.fetchNextPage}
        />
      ) : (
        tips?.length === 0 && <Text tone="secondary">{t('tips.none')}</Text>
      )}
      <TipSheet {...editor} venueId={venue.id} tip={own.tip} />
      <SafetyMenu
        open={chosen !== undefined}
        onClose={() => setChosen(undefined)}
        member={chosen?.author}
        target={chosen && { type: 'tip', id: chosen.id }}
        actions={chosen?.author.id === memberId ? [write, remove] : []}
      />
    </Section>
  );
}
