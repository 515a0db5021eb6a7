import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, textRoles } from '@/theme';

export interface TxtProps extends TextProps {
  kind?: keyof typeof textRoles;
  color?: string;
  /** Digits of one width, for a number that changes. */
  tabular?: boolean;
  centred?: boolean;
}

const MUTED_KINDS = ['body', 'caption', 'eyebrow'];

export function Txt({ kind = 'body', color, tabular, centred, style, ...rest }: TxtProps) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        textRoles[kind],
        MUTED_KINDS.includes(kind) ? styles.muted : styles.plain,
        color ? { color } : null,
        tabular && styles.tabular,
        centred && styles.centred,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  plain: { color: colors.text },
  muted: { color: colors.muted },
  tabular: { fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
});
