import { useState } from 'react';
import { View } from 'react-native';
import type { LucideIcon } from './icon';
import { IconButton } from './iconButton';
import { Ellipsis } from './icons';
import { SettingRow } from './settingRow';
import { Sheet } from './sheet';

export interface MenuItem {
  text: string;
  icon?: LucideIcon;
  onPress: () => void;
  danger?: boolean;
  disabled?: boolean;
}

interface SheetProps {
  visible: boolean;
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

export function MenuSheet({ items, ...sheet }: SheetProps) {
  return (
    <Sheet {...sheet}>
      <View>
        {items.map(({ text, onPress, ...item }, index) => (
          <SettingRow
            {...item}
            key={index}
            title={text}
            trailing={null}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

interface Props {
  label: string;
  title?: string;
  items: MenuItem[];
}

/** The "…" button with its list of actions. */
export function Menu({ label, title = label, items }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label={label} onPress={() => setOpen(true)} />
      <MenuSheet
        visible={open}
        title={title}
        items={items}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
