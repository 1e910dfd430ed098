import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../primitives/Card';
import { GroupHeading } from '../primitives/GroupHeading';
import { defineStyles } from '../theme/defineStyles';

interface RowGroupProps {
  title?: string;
  detail?: string;
  children: ReactNode;
}

/** A card of rows separated by hairlines, under an optional heading. */
export function RowGroup({ title, detail, children }: RowGroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title !== undefined && <GroupHeading title={title} detail={detail} />}
      <Card>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.dividedRow}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  dividedRow: { borderTopWidth: 1, borderColor: palette.divider },
}));
