import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Server } from '../../components/icons';
import { TextField } from '../../components/textField';
import {
  serverAddressSchema,
  setServerAddress,
  useServerStore,
} from '../../store/serverStore';

/**
 * The server's address, on a phone whose build names none. `save` tells
 * whether there now is an address to call.
 */
export function useServerField() {
  const { t } = useTranslation();
  const { address, asksForAddress } = useServerStore();
  const [text, setText] = useState(address ?? '');
  const [error, setError] = useState<string>();

  async function save(): Promise<boolean> {
    if (!asksForAddress) return true;
    const checked = serverAddressSchema.safeParse(text);
    setError(checked.error?.issues[0]?.message);
    if (checked.success) await setServerAddress(text);
    return checked.success;
  }

  const field = asksForAddress && (
    <TextField
      label={t('entry.server')}
      placeholder={t('entry.serverExample')}
      icon={Server}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      value={text}
      onChangeText={setText}
      error={error}
    />
  );
  return { field, save };
}
