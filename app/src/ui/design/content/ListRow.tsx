import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../foundation/Icon';
import { Row, Stack } from '../foundation/Stack';
import { useSurface } from '../foundation/Surface';
import { Tappable } from '../foundation/Tappable';
import { Text } from '../foundation/Text';
import { size, space } from '../tokens';
import { Card } from './Card';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Under the words, where it takes no width from a long name. */
  badge?: ReactNode;
  /** The current setting, before the chevron. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron. It stands outside the row's own button, so it may be a control. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  danger?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  badge,
  value,
  icon,
  leading,
  trailing,
  onPress,
  danger,
  disabled,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} tone={danger ? 'danger' : 'secondary'} />}
      <Stack flex>
        <Text
          variant={leading ? 'subheading' : 'reading'}
          maxFontSizeMultiplier={trailing ? 1.5 : 1.8}
          tone={danger ? 'danger' : 'primary'}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text tone="secondary" maxFontSizeMultiplier={trailing ? 1.5 : 2}>
            {subtitle}
          </Text>
        ) : null}
        {badge ? <View style={styles.badge}>{badge}</View> : null}
      </Stack>
      {value ? (
        <Text tone="secondary" align="right" maxFontSizeMultiplier={1.4} style={styles.value}>
          {value}
        </Text>
      ) : null}
    </>
  );
  return (
    <Row gap="xs">
      {onPress ? (
        <Tappable onPress={onPress} disabled={disabled} style={styles.row}>
          {content}
          {trailing === undefined && !danger && (
            <Icon name="chevron-right" size={18} tone="secondary" />
          )}
        </Tappable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

/** Rows of a menu in one box, with a hairline between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const { hairline } = useSurface();
  return (
    <Card padded={false} style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && [styles.divided, { borderColor: hairline }]}>{row}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  badge: { paddingTop: space.xxs },
  value: { maxWidth: '45%' },
  group: { paddingHorizontal: space.md, paddingVertical: space.xxs },
  divided: { borderTopWidth: StyleSheet.hairlineWidth },
});
