import { useTranslation } from 'react-i18next';
import { Hint } from '../../components/hint';
import { Info } from '../../components/icons';
import { Notice } from '../../components/notice';
import { useCodeTables } from '../../queries/codes';

/** Says so when the server's tables are small, or not those of the visit's date. */
export function Coverage({ date }: { date: string }) {
  const { t } = useTranslation();
  const tables = useCodeTables(date);
  const stale = tables.find(({ current }) => !current);
  // Few practices have a licensed CPT file, so its absence is no news.
  const systems = tables
    .filter(({ source, system }) => source === 'starter' && system !== 'CPT')
    .map(({ system }) => system)
    .join(', ');
  return (
    <>
      {stale && (
        <Notice
          tone="warn"
          title={t('codes.outOfDate')}
          message={t('codes.outOfDateHint', { edition: stale.edition })}
        />
      )}
      {!!systems && <Hint icon={Info} text={t('codes.limited', { systems })} />}
    </>
  );
}
