import { NavigationContext } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Row, Stack } from '../foundation/Stack';
import { Text } from '../foundation/Text';
import { size, space } from '../tokens';
import { useInsideTabs } from './clearance';

export interface HeaderProps {
  /** Words, or a view of the screen's own, such as the person in a chat. */
  title?: ReactNode;
  /** IconButtons, on the right. */
  actions?: ReactNode;
  /** Replaces going back in the navigator, for the steps of a flow. */
  onBack?: () => unknown;
  /** A cross in place of the arrow, for a screen that interrupts. */
  modal?: boolean;
}

export function Header({ title, actions, onBack, modal }: HeaderProps) {
  const { t } = useTranslation('design');
  const navigation = use(NavigationContext);
  const insideTabs = useInsideTabs();
  const canGoBack = !insideTabs && navigation?.canGoBack();
  const goBack = onBack ?? (canGoBack ? () => navigation?.goBack() : undefined);
  if (!title && !actions && !goBack) return null;

  return (
    <Row gap="sm" style={styles.header}>
      {goBack && (
        <IconButton
          icon={modal ? 'x' : 'chevron-left'}
          label={t(modal ? 'close' : 'back')}
          onPress={goBack}
        />
      )}
      <Stack flex style={styles.title}>
        {typeof title === 'string' ? (
          <Text role="heading" variant={goBack ? 'heading' : 'title'} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        ) : (
          title
        )}
      </Stack>
      <Row gap="xs">{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.header,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    pointerEvents: 'box-none',
  },
  title: { pointerEvents: 'box-none' },
});
