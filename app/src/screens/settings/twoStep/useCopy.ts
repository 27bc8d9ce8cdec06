import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/toast';
import { useAction } from '../../../components/useAction';
import { copyText } from '../../../services/clipboard';

export function useCopy(text: string) {
  const { t } = useTranslation();
  return useAction(async () => {
    await copyText(text);
    showToast(t('common.copied'));
  });
}
