import { printGtin } from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShelfView } from '../../../core/catalogue';
import { ActionMenu, EmptyState, IconButton, PagedList } from '../../design';
import { dotted, useTimeText } from '../../runtime';
import { CoffeeRow } from '../rows';
import { useScanAction } from '../ScanButton';
import { CodeRow } from './CodeRow';
import { LatestBags } from './LatestBags';
import { useShelf, type ShelfLine } from './useShelf';

const nameOf = (line: ShelfLine) =>
  'scan' in line ? printGtin(line.scan.gtins[0]) : line.coffee.name;

export function ShelfList({ view }: { view: ShelfView }) {
  const { t } = useTranslation('catalogue');
  const time = useTimeText();
  const scan = useScanAction();
  const { lines, remove, paging } = useShelf(view);
  const [chosen, setChosen] = useState<ShelfLine>();
  const coffees = lines?.flatMap((line) => ('coffee' in line ? line.coffee : [])) ?? [];

  function renderLine(line: ShelfLine) {
    const menu = (
      <IconButton
        variant="plain"
        icon="more-horizontal"
        label={t('shelf.options', { name: nameOf(line) })}
        onPress={() => setChosen(line)}
      />
    );
    if ('scan' in line) return <CodeRow scan={line.scan} trailing={menu} />;
    const history = dotted(
      t(line.liked ? 'shelf.liked' : 'shelf.scanned'),
      time.day(line.touchedAt, 'shortDay'),
    );
    return (
      <CoffeeRow
        coffee={line.coffee}
        subtitle={[line.coffee.brand?.name, history].filter(Boolean).join('\n')}
        trailing={menu}
      />
    );
  }

  return (
    <>
      <PagedList
        {...paging}
        items={lines}
        keyOf={({ key }) => key}
        renderItem={renderLine}
        gap="xxs"
        header={coffees.length > 0 && <LatestBags coffees={coffees} />}
        empty={
          <EmptyState
            scene="shelf"
            title={t(`shelf.empty.${view}`)}
            message={t(`shelf.emptyHint.${view}`)}
            action={scan}
          />
        }
      />
      {chosen && (
        <ActionMenu
          open
          title={nameOf(chosen)}
          onClose={() => setChosen(undefined)}
          actions={[
            {
              label: t('shelf.remove'),
              icon: 'trash-2',
              danger: true,
              onPress: () => remove(chosen),
            },
          ]}
        />
      )}
    </>
  );
}
