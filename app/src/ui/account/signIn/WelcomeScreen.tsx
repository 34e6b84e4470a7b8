import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button, Chip, Logo, Points, Screen, Stack, Text, WelcomeHero } from '../../design';
import { useAppNavigation, useLanguage } from '../../runtime';
import { LANGUAGE_NAMES } from '../languageNames';
import { ProviderButtons } from './ProviderButtons';

/** The picture takes the height that the words and the buttons leave. */
const CONTENT_HEIGHT = 540;
const SMALLEST_HERO = 150;

export function WelcomeScreen() {
  const { t, i18n } = useTranslation('account');
  const navigation = useAppNavigation();
  const { height } = useWindowDimensions();
  const otherLanguage = useLanguage() === 'tr' ? 'en' : 'tr';

  return (
    <Screen
      hero={<WelcomeHero style={{ height: Math.max(SMALLEST_HERO, height - CONTENT_HEIGHT) }} />}
      actions={
        <Chip
          icon="globe"
          label={LANGUAGE_NAMES[otherLanguage]}
          onPress={() => i18n.changeLanguage(otherLanguage)}
        />
      }
      footer={
        <>
          <Button
            icon="mail"
            label={t('welcome.email')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <ProviderButtons />
        </>
      }
    >
      <Stack gap="xs">
        <Logo size={36} />
        <Text role="heading" variant="display">
          {t('welcome.motto')}
        </Text>
        <Text variant="reading" tone="secondary">
          {t('welcome.lead')}
        </Text>
      </Stack>
      <Points
        points={[
          ['cup', t('welcome.match')],
          ['zap', t('welcome.meet')],
          ['scan', t('welcome.scan')],
        ]}
      />
    </Screen>
  );
}
