import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, RowGroup, type IconName } from '../../design';

interface RemovableRowsProps {
  icon: IconName;
  rows: { id: string; name: string }[];
  onRemove: (id: string) => void;
}

export function RemovableRows({ icon, rows, onRemove }: RemovableRowsProps) {
  const { t } = useTranslation('business');
  if (rows.length === 0) return null;
  return (
    <RowGroup>
      {rows.map(({ id, name }) => (
        <ListRow
          key={id}
          icon={icon}
          title={name}
          trailing={
            <IconButton
              variant="plain"
              icon="x"
              label={t('remove', { name })}
              onPress={() => onRemove(id)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
