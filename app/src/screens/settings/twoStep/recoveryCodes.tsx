import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/appText';
import { ErrorNotice } from '../../../components/errorNotice';
import { Copy, Download } from '../../../components/icons';
import { Row } from '../../../components/layout';
import { Panel } from '../../../components/panel';
import { PushButton } from '../../../components/pushButton';
import { useAction } from '../../../components/useAction';
import { Well } from '../../../components/well';
import { saveFile } from '../../../services/saveFile';
import { useCopy } from './useCopy';

const FILE = { name: 'chartwren-recovery-codes.txt', type: 'text/plain' };

interface Props {
  codes: string[];
  onDone: () => void;
}

export function RecoveryCodes({ codes, onDone }: Props) {
  const { t } = useTranslation();
  const text = codes.join('\n');
  const copy = useCopy(text);
  const save = useAction(() => saveFile({ ...FILE, text }));
  return (
    <Panel title={t('twoStep.recovery.title')}>
      <AppText tone="inkSoft">{t('twoStep.recovery.message')}</AppText>
      <Well>
        <Row wrap>
          {codes.map((code) => (
            <AppText
              key={code}
              selectable
              center
              weight={500}
              style={styles.code}>
              {code}
            </AppText>
          ))}
        </Row>
      </Well>
      <Row wrap>
        <PushButton
          fill
          kind="outline"
          icon={Copy}
          text={t('common.copy')}
          onPress={copy.run}
        />
        <PushButton
          fill
          kind="outline"
          icon={Download}
          text={t('twoStep.recovery.save')}
          busy={save.busy}
          onPress={save.run}
        />
      </Row>
      <ErrorNotice error={copy.error ?? save.error} />
      <PushButton text={t('twoStep.recovery.done')} onPress={onDone} />
    </Panel>
  );
}

const styles = StyleSheet.create({ code: { minWidth: '45%', flexGrow: 1 } });
