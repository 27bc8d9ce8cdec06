import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/tokens';
import { Column, Divider } from './layout';
import { Panel } from './panel';
import { GroupHeading } from './sectionHeading';

interface Props {
  title?: string;
  children: ReactNode;
}

/** Rows that share a card, with a line between them. */
export function RowGroup({ title, children }: Props) {
  return (
    <Column gap={SPACE.sm}>
      {!!title && <GroupHeading title={title} />}
      <Panel style={styles.panel}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View>
            {index > 0 && <Divider />}
            {row}
          </View>
        ))}
      </Panel>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingVertical: 0 },
});
