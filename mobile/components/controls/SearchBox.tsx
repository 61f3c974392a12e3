import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput, TextInputProps } from 'react-native';
import { Icon } from '../text/Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchBoxProps extends Pick<TextInputProps, 'autoFocus' | 'onKeyPress'> {
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
  /** Enter, which a hand scanner also sends. */
  onSubmit?: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchBox({
  placeholder,
  value,
  onChange,
  onSubmit,
  ...input
}: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      {...input}
      round
      role="searchbox"
      label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={({ nativeEvent }) => onSubmit?.(nativeEvent.text)}
      blurOnSubmit={false}
      maxLength={200}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        value === '' ? (
          <Icon name="search-outline" ink="quiet" />
        ) : (
          <IconButton icon="close" label={t('clearSearch')} onPress={() => onChange('')} />
        )
      }
    />
  );
}
