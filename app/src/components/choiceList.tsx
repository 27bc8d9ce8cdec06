import { Fragment } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Check } from './icons';
import { Divider } from './layout';
import { SettingRow } from './settingRow';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; text: string; caption?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceList<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option, index) => (
        <Fragment key={option.value}>
          {index > 0 && <Divider />}
          <SettingRow
            role="radio"
            title={option.text}
            caption={option.caption}
            checked={option.value === value}
            trailing={option.value === value && <Icon of={Check} tone="link" />}
            onPress={() => onChange(option.value)}
          />
        </Fragment>
      ))}
    </View>
  );
}
