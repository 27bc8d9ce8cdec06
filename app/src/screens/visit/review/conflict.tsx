import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/appText';
import { ErrorNotice } from '../../../components/errorNotice';
import { MonitorSmartphone } from '../../../components/icons';
import { Notice } from '../../../components/notice';
import { Panel } from '../../../components/panel';
import { PushButton } from '../../../components/pushButton';
import { useAction } from '../../../components/useAction';
import { Well } from '../../../components/well';
import type { NoteConflict } from '../../../queries/refusals';

/** Both texts of a section that was edited on two devices, to choose from. */
export function Conflict(conflict: NoteConflict) {
  const { t } = useTranslation();
  const choice = useAction((keep: () => Promise<void>) => keep());
  const versions = [
    { side: 'mine', keep: conflict.keepMine },
    { side: 'theirs', keep: conflict.keepTheirs },
  ] as const;

  return (
    <Panel>
      <Notice
        tone="warn"
        icon={MonitorSmartphone}
        title={t('review.conflict.title', { section: conflict.title })}
        message={t('review.conflict.message')}
      />
      {versions.map(({ side, keep }) => (
        <Well key={side}>
          <AppText variant="caption" weight={600} tone="inkSoft">
            {t(`review.conflict.${side}.title`)}
          </AppText>
          <AppText variant="prose" selectable>
            {conflict[side]}
          </AppText>
          <PushButton
            kind="outline"
            small
            text={t(`review.conflict.${side}.keep`)}
            onPress={() => choice.run(keep)}
          />
        </Well>
      ))}
      <ErrorNotice error={choice.error} />
    </Panel>
  );
}
