import { useTranslation } from 'react-i18next';
import { catalogueApi } from '../../../core/catalogue';
import { Button, DiscardGuard, EmptyState, FormFooter, Screen } from '../../design';
import { PushPrompt } from '../../notifications';
import { useAppNavigation, useProblemText, type ScreenProps } from '../../runtime';
import { useScanAction } from '../ScanButton';
import { CoffeeFormFields } from './CoffeeFormFields';
import { useSuggestion } from './useSuggestion';

function Thanks() {
  const { t } = useTranslation('catalogue');
  const navigation = useAppNavigation();
  const scan = useScanAction();
  return (
    <Screen>
      <EmptyState
        scene="done"
        title={t('suggest.thanks')}
        message={t('suggest.next')}
        action={{ ...scan, label: t('suggest.scanAnother') }}
      >
        <Button
          variant="text"
          label={t('suggest.seeOwn')}
          onPress={() => navigation.popTo('Shelf', { view: 'suggestions' })}
        />
      </EmptyState>
      <PushPrompt kind="review" reason={t('suggest.pushReason')} />
    </Screen>
  );
}

export function SuggestCoffeeScreen({ route }: ScreenProps<'SuggestCoffee'>) {
  const { gtin } = route.params;
  const { t } = useTranslation('catalogue');
  const problemText = useProblemText();
  const likelyBrand = catalogueApi.useLikelyBrandQuery(gtin, {
    refetchOnMountOrArgChange: false,
  }).data;
  const { control, errors, error, isSending, isSent, isDirty, send } = useSuggestion(gtin);
  if (isSent) return <Thanks />;

  return (
    <Screen
      title={t('suggest.title')}
      footer={
        <FormFooter
          label={t('suggest.send')}
          errors={errors}
          problem={error && problemText(error)}
          busy={isSending}
          onPress={send}
        />
      }
    >
      <CoffeeFormFields control={control} gtin={gtin} likelyBrand={likelyBrand} />
      <DiscardGuard when={isDirty} />
    </Screen>
  );
}
