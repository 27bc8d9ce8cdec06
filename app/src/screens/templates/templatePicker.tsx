import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/appText';
import { ChoiceList } from '../../components/choiceList';
import { ChevronDown } from '../../components/icons';
import { Row } from '../../components/layout';
import { LinkButton } from '../../components/linkButton';
import { Loadable } from '../../components/loadable';
import { Sheet } from '../../components/sheet';
import { useTemplates } from '../../queries/templates';
import { sectionTitles } from './sectionTitles';

interface Props {
  /** The template's id. Without one, the default is used. */
  value?: string;
  onChange: (id: string) => void;
}

export function TemplatePicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  const templates = useTemplates();
  const [open, setOpen] = useState(false);
  const chosen =
    templates.data?.find(({ id }) => id === value) ??
    templates.data?.find(({ isDefault }) => isDefault);
  const name = chosen?.name ?? t('templates.yourDefault');

  return (
    <Row spread wrap>
      <AppText tone="inkSoft" aria-hidden>
        {t('templates.picker')}
      </AppText>
      <LinkButton
        text={name}
        label={t('templates.pickerNamed', { name })}
        iconAfter={ChevronDown}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t('templates.picker')}
        onClose={() => setOpen(false)}>
        <Loadable query={templates}>
          {(all) => (
            <ChoiceList
              label={t('templates.picker')}
              options={all.map((template) => ({
                value: template.id,
                text: template.name,
                caption: sectionTitles(template),
              }))}
              value={chosen?.id}
              onChange={(id) => {
                onChange(id);
                setOpen(false);
              }}
            />
          )}
        </Loadable>
      </Sheet>
    </Row>
  );
}
