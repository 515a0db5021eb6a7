import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { colors, layout, space } from '@/theme';

import { Glyph } from './Glyph';
import type { GlyphName } from './glyphs';
import { outOfReach } from './out-of-reach';
import { Tap } from './Tap';
import { Txt } from './Txt';

export interface RowGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** Rows on one card, with a hairline between them. */
export function RowGroup({ title, footnote, children }: RowGroupProps) {
  return (
    <View style={layout.tightStack}>
      {title && (
        <Txt kind="eyebrow" role="heading">
          {title}
        </Txt>
      )}
      <View style={layout.frosted}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <View key={row.key} style={index > 0 && styles.divided}>
              {row}
            </View>
          ))}
      </View>
      {footnote && <Txt kind="caption">{footnote}</Txt>}
    </View>
  );
}

export interface RowProps {
  label: string;
  detail?: string;
  glyph?: GlyphName;
  color?: string;
  disabled?: boolean;
}

function RowText({ label, detail, glyph, color }: RowProps) {
  return (
    <>
      {glyph && <Glyph name={glyph} size={18} color={color ?? colors.muted} />}
      <View style={layout.fill}>
        <Txt kind="strong" color={color}>
          {label}
        </Txt>
        {detail && <Txt kind="caption">{detail}</Txt>}
      </View>
    </>
  );
}

const rowControl = ({ label, detail, disabled }: RowProps) => ({
  'aria-label': label,
  accessibilityHint: detail,
  disabled,
  style: [layout.row, styles.row],
});

/** A row that is not itself a control. Any children go below its text. */
export function PlainRow({ children, ...row }: RowProps & { children?: ReactNode }) {
  return (
    <View style={[layout.stack, styles.row]}>
      <View style={layout.row}>
        <RowText {...row} />
      </View>
      {children}
    </View>
  );
}

export function TapRow({ onPress, ...row }: RowProps & { onPress: () => void }) {
  return (
    <Tap {...rowControl(row)} onPress={onPress}>
      <RowText {...row} />
      <Glyph name="chevron-right" size={18} color={colors.muted} />
    </Tap>
  );
}

// The browser's switch takes its "on" thumb colour from a prop of its own.
const SWITCH_COLORS = {
  trackColor: { false: '#55556A', true: colors.accent },
  thumbColor: colors.text,
  activeThumbColor: colors.text,
};

export function SwitchRow({
  value,
  onChange,
  ...row
}: RowProps & { value: boolean; onChange: (value: boolean) => void }) {
  return (
    <Tap {...rowControl(row)} role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <RowText {...row} />
      <View {...outOfReach()} style={styles.untouchable}>
        <Switch value={value} {...SWITCH_COLORS} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: space.lg, paddingVertical: space.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.frost },
  untouchable: { pointerEvents: 'none' },
});
