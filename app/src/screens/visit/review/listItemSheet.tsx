import { listEditSchema, type ListEdit, type ListName } from '@chartwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PushButton } from '../../../components/pushButton';
import { Sheet } from '../../../components/sheet';
import { TextField } from '../../../components/textField';
import { useAction } from '../../../components/useAction';
import { changeNote } from '../../../queries/notes';
import { describeError } from '../../../utils/describeError';

const itemSchema = listEditSchema.shape.item;

interface Props {
  visitId: string;
  list: ListName;
  /** The item being reworded. Left out for a new one. */
  item?: string;
  onClose: () => void;
}

export function ListItemSheet({ visitId, list, item = '', onClose }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState(item);
  const [tried, setTried] = useState(false);
  const valid = itemSchema.safeParse(text).success;

  const save = useAction(async () => {
    setTried(true);
    if (!valid) return;
    const edits: ListEdit[] = [{ list, action: 'add', item: text.trim() }];
    if (item) edits.unshift({ list, action: 'remove', item });
    if (text !== item) await changeNote(visitId, { type: 'editLists', edits });
    onClose();
  });
  const rule = t('review.lists.rule', { max: Number(itemSchema.maxLength) });
  const failure = save.error ? describeError(save.error) : undefined;

  return (
    <Sheet
      title={t(`review.lists.${list}.${item ? 'title' : 'add'}`)}
      unsaved={text !== item}
      onClose={onClose}
      footer={
        <PushButton
          text={t('common.save')}
          busy={save.busy}
          onPress={save.run}
        />
      }>
      <TextField
        autoFocus
        label={t(`review.lists.${list}.item`)}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => save.run()}
        error={tried && !valid ? rule : failure}
      />
    </Sheet>
  );
}
