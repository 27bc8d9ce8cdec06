import { useTranslation } from 'react-i18next';
import { SPACE } from '../constants/tokens';
import type { RefusedOperation } from '../outbox/operation';
import { dropOperation } from '../store/outboxStore';
import { AppText } from './appText';
import { ErrorNotice } from './errorNotice';
import { Row } from './layout';
import { LinkButton } from './linkButton';
import { Notice } from './notice';
import { useAction } from './useAction';

interface Props {
  /** The edits that the server would not take. Their text is in the editor. */
  refused: RefusedOperation[];
  /** What the server holds. */
  theirs: string;
  /** Queues the editor's text over theirs. */
  onKeepMine: () => Promise<unknown>;
}

/** Offers both texts, when two devices edited one dictation or document. */
export function RefusedText({ refused, theirs, onKeepMine }: Props) {
  const { t } = useTranslation();
  const settle = useAction(async (keepMine: boolean) => {
    for (const operation of refused) await dropOperation(operation);
    if (keepMine) await onKeepMine();
  });
  const [first] = refused;
  if (!first) return <ErrorNotice error={settle.error} />;

  return (
    <Notice
      tone="warn"
      title={first.refusal.message}
      message={t('documents.conflict.theirs')}>
      <AppText selectable>{theirs}</AppText>
      <Row gap={SPACE.lg} wrap>
        {[true, false].map((mine) => (
          <LinkButton
            key={String(mine)}
            underline
            tone="warn"
            text={t(
              mine
                ? 'documents.conflict.keepMine'
                : 'documents.conflict.keepTheirs',
            )}
            onPress={() => settle.run(mine)}
          />
        ))}
      </Row>
    </Notice>
  );
}
