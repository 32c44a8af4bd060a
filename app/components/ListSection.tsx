import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { SectionFrame } from './SectionFrame';
import { Separator } from './Separator';

const SEPARATOR_INSETS = { none: 0, text: 14, icon: 56 };

type Props = PropsWithChildren<{
  title?: string;
  footer?: string;
  /** Where the separators start: at the edge, at the text, or after the rows' leading icons. */
  separatorInset?: keyof typeof SEPARATOR_INSETS;
}>;

/** An inset group, with a separator between its direct children. */
export function ListSection({
  title,
  footer,
  separatorInset = 'text',
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <SectionFrame title={title} footer={footer}>
      <View style={[styles.group, { backgroundColor: colors.surface }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && (
              <Separator inset={SEPARATOR_INSETS[separatorInset]} />
            )}
            {row}
          </Fragment>
        ))}
      </View>
    </SectionFrame>
  );
}

const styles = StyleSheet.create({
  group: { overflow: 'hidden', borderRadius: RADIUS.section },
});
