import { useTranslation } from 'react-i18next';
import { IconButton } from './iconButton';
import { Search, X } from './icons';
import { TextField, type TextFieldProps } from './textField';

interface Props extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      hideLabel
      small
      role="searchbox"
      icon={Search}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
