import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/appText';
import { Plus } from '../../components/icons';
import { Column } from '../../components/layout';
import { Loadable } from '../../components/loadable';
import { Notice } from '../../components/notice';
import { PushButton } from '../../components/pushButton';
import { Screen } from '../../components/screen';
import { SPACE } from '../../constants/tokens';
import type { ScreenProps } from '../../navigation/routes';
import { TEMPLATES_LANE, useTemplates } from '../../queries/templates';
import { newId } from '../../services/ids';
import { dropOperation, useRefused } from '../../store/outboxStore';
import { NewTemplateSheet } from './newTemplateSheet';
import { TemplateRow } from './templateRow';

export function Templates({ navigation }: ScreenProps<'Templates'>) {
  const { t } = useTranslation();
  const templates = useTemplates();
  const refused = useRefused(TEMPLATES_LANE);
  const [adding, setAdding] = useState(false);

  return (
    <Screen
      title={t('templates.title')}
      caption={
        templates.data && t('templates.count', { count: templates.data.length })
      }
      dock={
        <PushButton
          icon={Plus}
          text={t('templates.add')}
          onPress={() => setAdding(true)}
        />
      }>
      {refused.map((operation) => (
        <Notice
          key={operation.id}
          tone="bad"
          title={t('templates.refused')}
          message={operation.refusal.message}
          action={{
            text: t('common.dismiss'),
            onPress: () => void dropOperation(operation),
          }}
        />
      ))}
      <Loadable query={templates}>
        {(all) => (
          <Column gap={SPACE.sm}>
            {all.map((template) => (
              <TemplateRow key={template.id} template={template} />
            ))}
          </Column>
        )}
      </Loadable>
      <AppText variant="caption" tone="inkSoft">
        {t('templates.hint')}
      </AppText>
      {adding && (
        <NewTemplateSheet
          onPick={(picked) => {
            setAdding(false);
            const template = { ...picked, id: newId(), isDefault: false };
            navigation.navigate('TemplateEditor', { template, isNew: true });
          }}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}
