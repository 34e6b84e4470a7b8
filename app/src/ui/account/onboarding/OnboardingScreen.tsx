import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  colors,
  Notice,
  radius,
  Row,
  Scene,
  Screen,
  Stack,
  Text,
  useIsShort,
  useSheet,
} from '../../design';
import { AboutFields } from '../fields/AboutFields';
import { HomeField } from '../fields/HomeField';
import { TasteFields } from '../fields/TasteFields';
import { Question } from '../Question';
import { SignOutSheet } from '../SignOutSheet';
import { BirthYearField } from './BirthYearField';
import { Consents } from './Consents';
import { STEPS, useOnboarding } from './useOnboarding';

export function OnboardingScreen() {
  const { t } = useTranslation('account');
  const { form, index, name, isLast, isSaving, problem, back, next } = useOnboarding();
  const signOutSheet = useSheet();
  const isShort = useIsShort();
  const footer = (
    <>
      {isLast && problem ? <Notice tone="danger" message={problem} /> : null}
      <Button
        label={t(isLast ? 'onboarding.finish' : 'onboarding.next')}
        busy={isSaving}
        onPress={next}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen
        key={name}
        title={<Progress step={index + 1} />}
        onBack={index > 0 ? back : signOutSheet.show}
        footer={footer}
      >
        <Question title={t(`${name}.title`)} lead={t(`${name}.lead`)} />
        {name === 'about' && <AboutFields birthYear={<BirthYearField />} />}
        {name === 'taste' && <TasteFields />}
        {name === 'home' && !isShort && (
          <Stack align="center">
            <Scene name="location" />
          </Stack>
        )}
        {name === 'home' && <HomeField />}
        {isLast && <Consents />}
      </Screen>
      <SignOutSheet {...signOutSheet} />
    </FormProvider>
  );
}

function Progress({ step }: { step: number }) {
  const { t } = useTranslation('account');
  const steps = STEPS.length;
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('onboarding.progress', { step, steps })}
      aria-valuenow={step}
      aria-valuemax={steps}
      gap="xs"
    >
      {STEPS.map(({ name }, index) => (
        <View key={name} style={[styles.segment, index < step && styles.reached]} />
      ))}
      <Text tone="secondary">{`${step}/${steps}`}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.hairline },
  reached: { backgroundColor: colors.accent },
});
