import { CODE_LENGTH, CODE_LIFETIME, MINUTE } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { OtpInput, type Theme } from 'react-native-otp-entry';
import {
  Button,
  colors,
  Notice,
  radius,
  Screen,
  space,
  surfaces,
  Text,
  typography,
} from '../../design';
import type { ScreenProps } from '../../runtime';
import { Question } from '../Question';
import { useCodeEntry } from './useCodeEntry';

export function CodeScreen({ route: { params } }: ScreenProps<'Code'>) {
  const { t } = useTranslation('account');
  const entry = useCodeEntry(params);
  const seconds = entry.secondsToResend;

  return (
    <Screen
      footer={
        <Button
          label={t('code.submit')}
          disabled={!entry.isComplete}
          busy={entry.isChecking}
          onPress={() => entry.check(entry.code)}
        />
      }
    >
      <Question
        title={t('code.title')}
        lead={t('code.lead', { email: params.email, minutes: CODE_LIFETIME / MINUTE })}
      />
      <OtpInput
        key={entry.round}
        type="numeric"
        numberOfDigits={CODE_LENGTH}
        focusColor={colors.accent}
        theme={boxes}
        textInputProps={{ 'aria-label': t('code.label') }}
        onTextChange={entry.setCode}
        onFilled={(code) => void entry.check(code)}
      />
      {entry.problem ? <Notice tone="danger" message={entry.problem} /> : null}
      {seconds > 0 ? (
        <Text tone="secondary" align="center">
          {t('code.resendIn', { seconds })}
        </Text>
      ) : (
        <Button
          variant="text"
          label={t('code.resend')}
          busy={entry.isResending}
          onPress={entry.resend}
        />
      )}
    </Screen>
  );
}

const boxes: Theme = {
  containerStyle: { gap: space.xs },
  pinCodeContainerStyle: {
    flex: 1,
    borderRadius: radius.md,
    borderColor: surfaces.dark.outline,
    backgroundColor: colors.control,
  },
  pinCodeTextStyle: { ...typography.title, color: colors.text },
};
