import {
  CODE_KINDS,
  type CodeEntry,
  type CodeSuggestion,
} from '@chartwren/core';
import { Fragment, memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/appText';
import { ErrorNotice } from '../../components/errorNotice';
import { Hint } from '../../components/hint';
import { Plus, WifiOff } from '../../components/icons';
import { Divider } from '../../components/layout';
import { Panel } from '../../components/panel';
import { PushButton } from '../../components/pushButton';
import { SectionHeading } from '../../components/sectionHeading';
import { showToast } from '../../components/toast';
import { useOnline } from '../../store/connectionStore';
import { CodeRow } from './codeRow';
import { CodeSearchSheet } from './codeSearchSheet';
import { Coverage } from './coverage';
import { useDecide } from './useDecide';

interface Props {
  visitId: string;
  codes: CodeSuggestion[];
  /** The day of the visit, on which its codes must be valid. */
  date: string;
  editable: boolean;
}

export const CodesPanel = memo(function CodesPanel({
  visitId,
  codes,
  date,
  editable,
}: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const [searching, setSearching] = useState(false);
  const { onDecide, error } = useDecide(visitId);

  function add(entry: CodeEntry) {
    setSearching(false);
    onDecide({ type: 'addCode', ...entry }, () =>
      showToast(t('codes.search.done', entry)),
    );
  }

  return (
    <>
      <SectionHeading title={t('codes.title')} caption={t('codes.caption')} />
      <ErrorNotice title={t('codes.notSaved')} error={error} />
      {codes.length === 0 && (
        <Panel>
          <AppText tone="inkSoft">{t('codes.empty')}</AppText>
        </Panel>
      )}
      {Object.values(CODE_KINDS).map((kind) => {
        const ofKind = codes.filter((code) => code.kind === kind);
        if (ofKind.length === 0) return null;
        return (
          <Panel key={kind}>
            <AppText variant="caption" weight={600} tone="inkSoft">
              {t(`codes.kinds.${kind}`)}
            </AppText>
            {ofKind.map((code, at) => (
              <Fragment key={code.id}>
                {at > 0 && <Divider />}
                <CodeRow
                  suggestion={code}
                  onDecide={editable ? onDecide : undefined}
                />
              </Fragment>
            ))}
          </Panel>
        );
      })}
      {editable && (
        <>
          <PushButton
            small
            kind="soft"
            icon={Plus}
            text={t('codes.search.open')}
            disabled={!online}
            onPress={() => setSearching(true)}
          />
          {!online && <Hint icon={WifiOff} text={t('codes.search.offline')} />}
          <Coverage date={date} />
        </>
      )}
      {editable && searching && (
        <CodeSearchSheet
          date={date}
          onAdd={add}
          onClose={() => setSearching(false)}
        />
      )}
    </>
  );
});
