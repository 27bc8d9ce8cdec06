import type { TemplateSection } from '@chartwren/core';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/appText';
import { Column } from '../../components/layout';
import { Loadable } from '../../components/loadable';
import { Sheet } from '../../components/sheet';
import { Well } from '../../components/well';
import { SPACE } from '../../constants/tokens';
import { useRouteQuery } from '../../queries/routeQuery';

interface Props {
  sections: TemplateSection[];
  onClose: () => void;
}

export function PreviewSheet({ sections, onClose }: Props) {
  const { t } = useTranslation();
  const titled = sections.map((section) => ({
    ...section,
    title: section.title.trim() || t('templates.section.untitled'),
  }));
  const preview = useRouteQuery('previewTemplate', {
    body: { sections: titled },
  });

  return (
    <Sheet
      title={t('templates.preview.action')}
      caption={t('templates.preview.caption')}
      onClose={onClose}>
      <Loadable query={preview}>
        {(note) => (
          <>
            {note.sections.map(({ key, title, body }) => (
              <Column key={key} gap={SPACE.xs}>
                <AppText variant="heading" heading={3}>
                  {title}
                </AppText>
                <AppText>{body}</AppText>
              </Column>
            ))}
            {note.leftOut.length > 0 && (
              <Well ground="warnTint">
                <AppText tone="warn" weight={600} heading={3}>
                  {t('templates.preview.leftOut')}
                </AppText>
                <AppText tone="warn">{note.leftOut.join('\n')}</AppText>
              </Well>
            )}
          </>
        )}
      </Loadable>
    </Sheet>
  );
}
