import type { Todo } from '@chartwren/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/appText';
import { CheckRow } from '../../components/checkRow';
import { ErrorNotice } from '../../components/errorNotice';
import { Column } from '../../components/layout';
import { Panel } from '../../components/panel';
import { useAction } from '../../components/useAction';
import { tickTodo } from '../../queries/documents';
import { joinCaption } from '../../utils/format';

export const TodoList = memo(function TodoList({
  visitId,
  todos,
}: {
  visitId: string;
  todos: Todo[];
}) {
  const { t } = useTranslation();
  const tick = useAction((todoId: string, done: boolean) =>
    tickTodo({ params: { id: visitId, todoId }, body: { done } }),
  );
  const progress = {
    done: todos.filter(({ done }) => done).length,
    all: todos.length,
  };

  return (
    <Panel
      title={t('documents.todo.title')}
      caption={
        todos.length > 0 ? t('documents.todo.count', progress) : undefined
      }>
      <ErrorNotice error={tick.error} />
      <Column>
        {todos.length === 0 && (
          <AppText tone="inkSoft">{t('documents.todo.empty')}</AppText>
        )}
        {todos.map(({ id, kind, text, problem, done }) => (
          <CheckRow
            key={id}
            text={text}
            caption={joinCaption(t(`documents.todo.kinds.${kind}`), problem)}
            value={done}
            onChange={(value) => tick.run(id, value)}
          />
        ))}
      </Column>
    </Panel>
  );
});
