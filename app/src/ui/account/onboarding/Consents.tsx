import { useTranslation } from 'react-i18next';
import { Checkbox, IconButton, Row, Stack } from '../../design';
import { useAppNavigation } from '../../runtime';
import { useAnswer } from '../fields/profileForm';

/** Two boxes, because KVKK keeps being told apart from agreeing. */
export function Consents() {
  return (
    <Stack gap="xs">
      <Consent name="acceptsTerms" page="terms" />
      <Consent name="hasReadPrivacyNotice" page="privacy" />
    </Stack>
  );
}

function Consent({
  name,
  page,
}: {
  name: 'acceptsTerms' | 'hasReadPrivacyNotice';
  page: 'terms' | 'privacy';
}) {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  return (
    <Row gap="xs" align="flex-start">
      <Stack flex>
        <Checkbox label={t(`consent.${page}`)} {...useAnswer(name)} />
      </Stack>
      <IconButton
        icon="file-text"
        label={t(`legal.${page}`)}
        onPress={() => navigation.navigate('Legal', { page })}
      />
    </Row>
  );
}
