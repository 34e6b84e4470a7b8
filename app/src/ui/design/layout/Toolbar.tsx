import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../foundation/Stack';
import { space } from '../tokens';

/** Gives a search box or a Segmented in a Screen's toolbar the page's margins. */
export function Toolbar({ children }: { children: ReactNode }) {
  return (
    <Stack gap="xs" style={styles.toolbar}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: space.md, paddingVertical: space.xxs },
});
