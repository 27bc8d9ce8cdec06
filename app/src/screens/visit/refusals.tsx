import type { VisitDetail } from '@chartwren/core';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/appText';
import { Row } from '../../components/layout';
import { LinkButton } from '../../components/linkButton';
import { Notice } from '../../components/notice';
import { useAction } from '../../components/useAction';
import { SPACE } from '../../constants/tokens';
import { useVisitRefusals, type VisitRefusal } from '../../queries/refusals';
import { describeError } from '../../utils/describeError';

function Refusal({ message, text, retry, drop }: VisitRefusal) {
  const { t } = useTranslation();
  const { run, error } = useAction((work: () => Promise<void>) => work());
  const link = (words: string, work?: () => Promise<void>) =>
    work && (
      <LinkButton tone="bad" underline text={words} onPress={() => run(work)} />
    );
  return (
    <Notice
      tone="bad"
      title={t('visits.refused')}
      message={error ? describeError(error) : message}>
      {!!text && <AppText selectable>{text}</AppText>}
      <Row gap={SPACE.lg} wrap>
        {link(t('common.retry'), retry)}
        {link(t('visits.dropChange'), drop)}
      </Row>
    </Notice>
  );
}

/** Changes that the server would not take. Each is kept until it is dropped. */
export function Refusals({ visit }: { visit: VisitDetail }) {
  return useVisitRefusals(visit).map((refusal) => (
    <Refusal key={refusal.id} {...refusal} />
  ));
}
