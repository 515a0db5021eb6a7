import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { colors, layout } from '@/theme';

import { Glyph } from './Glyph';
import { Txt } from './Txt';

export function Problem({ text }: { text?: string }) {
  useAnnouncement(text);
  if (!text) return null;
  return (
    <View style={layout.tightRow}>
      <Glyph name="triangle-alert" size={15} color={colors.danger} />
      <Txt role="alert" color={colors.danger} style={layout.fill}>
        {text}
      </Txt>
    </View>
  );
}

export interface LabelledProps {
  label: string;
  /** A value, across from the label. */
  aside?: string;
  problem?: string;
  children: ReactNode;
}

/** A form field's label above it, and its problem below. */
export function Labelled({ label, aside, problem, children }: LabelledProps) {
  return (
    <View style={layout.tightStack}>
      <View style={layout.spread}>
        <Txt kind="eyebrow">{label}</Txt>
        {aside && (
          <Txt kind="label" tabular>
            {aside}
          </Txt>
        )}
      </View>
      {children}
      <Problem text={problem} />
    </View>
  );
}
