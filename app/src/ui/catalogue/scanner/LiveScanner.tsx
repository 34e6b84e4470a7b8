import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  colors,
  IconButton,
  OfflineBanner,
  radius,
  Row,
  space,
  Stack,
  Surface,
  Text,
  useBottomClearance,
} from '../../design';
import { useAppNavigation, usePorts } from '../../runtime';
import { Answer } from './Answer';
import { useLiveScan } from './useLiveScan';
import { useLookUp } from './useLookUp';
import { Viewfinder } from './Viewfinder';

export function LiveScanner({ onType, onFailure }: Record<'onType' | 'onFailure', () => void>) {
  const { t } = useTranslation(['catalogue', 'design']);
  const navigation = useAppNavigation();
  const { Preview } = usePorts().camera;
  const paddingTop = Math.max(useSafeAreaInsets().top, space.xs);
  const paddingBottom = useBottomClearance();
  const [torch, setTorch] = useState(false);
  const { attempt, lookUp, dismiss } = useLookUp();
  const { isRunning, isLocked, onCode, onReady } = useLiveScan(lookUp);

  return (
    <View style={styles.screen}>
      {isRunning && (
        <Preview torch={torch} onCode={onCode} onReady={onReady} onFailure={onFailure} />
      )}
      <View style={[styles.above, { paddingTop }]}>
        <OfflineBanner />
        <Row gap="xs" style={styles.header}>
          <IconButton
            variant="overlay"
            icon="chevron-left"
            label={t('design:back')}
            onPress={() => navigation.goBack()}
          />
          <Stack flex />
          <IconButton
            variant="overlay"
            icon="bag"
            label={t('shelf.title')}
            onPress={() => navigation.navigate('Shelf')}
          />
          <IconButton
            variant={torch ? 'filled' : 'overlay'}
            icon={torch ? 'zap' : 'zap-off'}
            label={t(torch ? 'scanner.torchOff' : 'scanner.torchOn')}
            onPress={() => setTorch(!torch)}
          />
        </Row>
      </View>
      <View style={styles.stage}>{isRunning && <Viewfinder isLocked={isLocked} />}</View>
      <Surface name="raised">
        <ScrollView
          style={styles.panel}
          contentContainerStyle={[styles.panelContent, { paddingBottom }]}
        >
          {attempt ? (
            <Answer attempt={attempt} onRetry={lookUp} onDismiss={dismiss} />
          ) : (
            <Stack gap="xxs" padding="xs">
              <Text variant="heading" role="heading" align="center">
                {t('scanner.aim')}
              </Text>
              <Text tone="secondary" align="center">
                {t('scanner.promise')}
              </Text>
            </Stack>
          )}
          <Button variant="tonal" icon="edit-3" label={t('scanner.type')} onPress={onType} />
        </ScrollView>
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop },
  above: { zIndex: 1 },
  header: { paddingHorizontal: space.md, paddingVertical: space.xs },
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: space.xs },
  panel: {
    flexGrow: 0,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.panel,
  },
  panelContent: { gap: space.sm, padding: space.md },
});
