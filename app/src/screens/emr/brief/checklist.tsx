import type { Brief } from '@chartwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow } from '../../../components/checkRow';
import { ErrorNotice } from '../../../components/errorNotice';
import { Hint } from '../../../components/hint';
import { ListChecks } from '../../../components/icons';
import { Panel } from '../../../components/panel';
import { RowGroup } from '../../../components/rowGroup';
import { SectionHeading } from '../../../components/sectionHeading';
import { Tag } from '../../../components/tag';
import { tickItem } from '../../../queries/briefs';

const PRIORITIES = {
  1: { words: 'emr.brief.priority.high', tone: 'warn' },
  2: { words: 'emr.brief.priority.medium', tone: 'link' },
  3: { words: 'emr.brief.priority.low', tone: 'inkSoft' },
} as const;

export function Checklist({ brief }: { brief: Brief }) {
  const { t } = useTranslation();
  const [error, setError] = useState<unknown>(null);
  const { checklist } = brief;
  const count = checklist.length;
  const done = checklist.filter((item) => item.done).length;
  const tick = (id: string, value: boolean) =>
    void tickItem(brief, id, value).then(() => setError(null), setError);

  if (count === 0) {
    return (
      <Panel title={t('emr.brief.checklist')}>
        <Hint icon={ListChecks} text={t('emr.brief.nothingToDo')} />
      </Panel>
    );
  }
  return (
    <>
      <SectionHeading
        title={t('emr.brief.checklist')}
        caption={t('emr.brief.done', { done, count })}
      />
      <ErrorNotice error={error} />
      <RowGroup>
        {checklist.map(({ id, text, reason, priority, done }) => (
          <CheckRow
            key={id}
            text={text}
            caption={reason}
            hint={t('emr.brief.priorityLabel', {
              level: t(PRIORITIES[priority].words),
            })}
            value={done}
            onChange={(value) => tick(id, value)}
            trailing={
              <Tag
                tone={PRIORITIES[priority].tone}
                text={t(PRIORITIES[priority].words)}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
