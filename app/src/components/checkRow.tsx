import { Checkbox } from 'expo-checkbox';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BRAND, RADIUS, SIZE, SPACE } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import { AppText } from './appText';
import { CheckLabel, type CheckLabelProps } from './checkLabel';
import { Column, Row } from './layout';

export function CheckRow({
  trailing,
  ...toggle
}: Omit<CheckLabelProps, 'children'> & { trailing?: ReactNode }) {
  const { colours } = useTheme();
  const { text, caption, value, onChange, disabled } = toggle;
  // The tick is always white, which the dark theme's own fill would drown.
  const colour = value ? BRAND.ground : colours.edge;
  return (
    <CheckLabel {...toggle}>
      <Row gap={SPACE.md} style={styles.row}>
        <Checkbox
          accessible={false}
          importantForAccessibility="no"
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          color={colour}
          style={[styles.box, { outlineColor: colour }]}
        />
        <Column fill>
          <AppText>{text}</AppText>
          {!!caption && (
            <AppText variant="caption" tone="inkSoft">
              {caption}
            </AppText>
          )}
        </Column>
        {trailing}
      </Row>
    </CheckLabel>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.control, paddingVertical: SPACE.sm },
  // In a browser the box is square inside, so it is clipped and outlined.
  box: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.tag,
    overflow: 'hidden',
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
  },
});
