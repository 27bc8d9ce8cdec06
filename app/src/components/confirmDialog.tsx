import { useTranslation } from 'react-i18next';
import { Dialog } from './dialog';
import { ErrorNotice } from './errorNotice';
import type { LucideIcon } from './icon';
import { Trash2 } from './icons';
import { Row } from './layout';
import { PushButton } from './pushButton';

interface Props {
  visible?: boolean;
  /** Names the thing. */
  title: string;
  /** Says what is lost. */
  message: string;
  confirmText: string;
  cancelText?: string;
  icon?: LucideIcon;
  /** False where nothing is destroyed. */
  danger?: boolean;
  busy?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Cancel comes first, so it is what has the focus when the dialog opens. */
export function ConfirmDialog({
  visible = true,
  confirmText,
  cancelText,
  icon = Trash2,
  danger = true,
  busy,
  error,
  onConfirm,
  onCancel,
  ...words
}: Props) {
  const { t } = useTranslation();
  if (!visible) return null;
  return (
    <Dialog
      {...words}
      icon={icon}
      tone={danger ? 'bad' : 'link'}
      onClose={onCancel}>
      <ErrorNotice error={error} />
      <Row wrap>
        <PushButton
          fill
          kind="outline"
          text={cancelText ?? t('common.cancel')}
          onPress={onCancel}
        />
        <PushButton
          fill
          kind={danger ? 'danger' : 'filled'}
          text={confirmText}
          busy={busy}
          onPress={onConfirm}
        />
      </Row>
    </Dialog>
  );
}
