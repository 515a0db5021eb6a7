import { StyleSheet, View, type ViewProps } from 'react-native';

import { layout, space } from '@/theme';

import { Txt } from './Txt';

export interface FrostProps extends ViewProps {
  title?: string;
}

/** The frosted card. */
export function Frost({ title, style, children, ...rest }: FrostProps) {
  return (
    <View {...rest} style={[layout.frosted, styles.card, style]}>
      {title && (
        <Txt kind="eyebrow" role="heading">
          {title}
        </Txt>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ card: { padding: space.lg, gap: space.md } });
