import { clamp } from '@hourwick/core/model';
import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { Problem } from '@/components/ui/Labelled';
import { BareTextBox, typedNumber } from '@/components/ui/TextBox';
import { Txt } from '@/components/ui/Txt';
import { colors, layout, space, TOUCH_TARGET } from '@/theme';

export interface NumberRowProps {
  label: string;
  unit?: string;
  min: number;
  max: number;
  text: string;
  problem?: string;
  onChange: (text: string) => void;
}

/** A number to type or to slide to. */
export function NumberRow({ label, unit, min, max, text, problem, onChange }: NumberRowProps) {
  const value = clamp(typedNumber(text) || min, min, max);
  return (
    <View style={styles.row}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Txt kind="strong">{label}</Txt>
          {unit && <Txt kind="caption">{unit}</Txt>}
        </View>
        <BareTextBox
          label={label}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={1.5}
          value={text}
          problem={problem}
          onChangeText={onChange}
          style={styles.number}
        />
      </View>
      <Slider
        aria-label={`Adjust ${label.toLowerCase()}`}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        minimumValue={min}
        maximumValue={max}
        step={1}
        value={value}
        // The slider echoes the value that it is given, which must not overwrite what is being typed.
        onValueChange={(slid) => slid !== value && onChange(String(slid))}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.frostStrong}
        thumbTintColor={colors.text}
        style={styles.slider}
      />
      <Problem text={problem} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
  number: { width: 72, textAlign: 'center' },
  slider: { height: TOUCH_TARGET },
});
