import { BREW_METHODS, type BrewMethod } from '@bahane/domain';
import { xor } from 'es-toolkit/array/xor';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Brewer,
  colors,
  Field,
  Icon,
  MultiChoice,
  radius,
  Row,
  space,
  Tappable,
  Text,
  useHaptics,
  useTasteOptions,
} from '../../design';
import { useAnswer } from './profileForm';

export function TasteFields() {
  const { t } = useTranslation('account');
  const { notes } = useTasteOptions();
  const haptics = useHaptics();
  const methods = useAnswer('methods');
  const toggle = (method: BrewMethod) => {
    haptics.play('select');
    methods.onChange(xor(methods.value, [method]));
  };

  return (
    <>
      <Field label={t('taste.methods')} aside={t('taste.atLeastOne')} error={methods.error}>
        <Row wrap gap="xs" align="stretch" role="group" aria-label={t('taste.methods')}>
          {BREW_METHODS.map((method) => (
            <MethodTile
              key={method}
              method={method}
              isChosen={methods.value.includes(method)}
              onPress={() => toggle(method)}
            />
          ))}
        </Row>
      </Field>
      <MultiChoice
        label={t('taste.notes')}
        aside={t('taste.optional')}
        options={notes}
        {...useAnswer('tasteNotes')}
      />
    </>
  );
}

function MethodTile({
  method,
  isChosen,
  onPress,
}: {
  method: BrewMethod;
  isChosen: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation('design');
  return (
    <Tappable
      role="checkbox"
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.tile, isChosen && styles.chosen]}
    >
      <Brewer method={method} size={68} />
      <Text
        variant="label"
        align="center"
        maxFontSizeMultiplier={1.4}
        tone={isChosen ? 'inverse' : 'primary'}
      >
        {t(`method.${method}`)}
      </Text>
      {isChosen && (
        <View style={styles.tick}>
          <Icon name="check" size={16} tone="inverse" />
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.control,
  },
  chosen: { backgroundColor: colors.cream },
  tick: { position: 'absolute', top: space.xs, right: space.xs },
});
