import { memo } from 'react';
import { AppText } from './appText';
import { Icon, type LucideIcon } from './icon';
import { Row } from './layout';

interface Props {
  icon: LucideIcon;
  text: string;
  center?: boolean;
}

/** A quiet line of help or reassurance. */
export const Hint = memo(function Hint({ icon, text, center }: Props) {
  return (
    <Row center={center}>
      <Icon of={icon} size={16} tone="inkSoft" />
      <AppText variant="caption" tone="inkSoft">
        {text}
      </AppText>
    </Row>
  );
});
