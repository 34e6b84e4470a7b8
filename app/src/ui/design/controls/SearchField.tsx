import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../foundation/Icon';
import { radius, size, space } from '../tokens';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends Omit<InputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: SearchFieldProps) {
  const { t } = useTranslation('design');
  return (
    <View style={styles.field}>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...input}
        style={styles.input}
      />
      <View style={styles.glass}>
        <Icon name="search" size={18} tone="secondary" />
      </View>
      {input.value !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon="x"
            variant="plain"
            label={t('clearSearch')}
            onPress={() => input.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { minHeight: 48, paddingHorizontal: size.target, borderRadius: radius.pill },
  glass: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: space.xxs },
});
