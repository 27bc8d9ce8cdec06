import { useState } from 'react';
import { ChoiceList, type ChoiceProps } from '../../components/choiceList';
import type { LucideIcon } from '../../components/icon';
import { SettingRow } from '../../components/settingRow';
import { Sheet } from '../../components/sheet';

/** A setting that shows its value, and opens a sheet of the other choices. */
export function ChoiceRow<Value extends string | number>({
  icon,
  caption,
  ...choice
}: ChoiceProps<Value> & { icon: LucideIcon; caption?: string }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SettingRow
        icon={icon}
        title={choice.label}
        value={choice.options.find(({ value }) => value === choice.value)?.text}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={choice.label}
        caption={caption}
        onClose={() => setOpen(false)}>
        <ChoiceList
          {...choice}
          onChange={(value) => {
            setOpen(false);
            choice.onChange(value);
          }}
        />
      </Sheet>
    </>
  );
}
