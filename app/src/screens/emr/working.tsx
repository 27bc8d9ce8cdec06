import { ActivityIndicator } from 'react-native';
import { AppText } from '../../components/appText';
import { Row } from '../../components/layout';
import { useLiveRegion } from '../../components/useLiveRegion';
import { useTheme } from '../../constants/useTheme';

/** Says what is being waited for. */
export function Working({ text }: { text: string }) {
  const { colours } = useTheme();
  useLiveRegion(text);
  return (
    <Row role="status">
      <ActivityIndicator aria-hidden color={colours.link} />
      <AppText weight={500} tone="link">
        {text}
      </AppText>
    </Row>
  );
}
