import { type Category, CATEGORY_COLORS } from '@hourwick/core/model';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { CATEGORY_GLYPHS, categoryGlyph } from '@/components/ui/glyphs';
import { Labelled } from '@/components/ui/Labelled';
import { Tap } from '@/components/ui/Tap';
import { colors, layout, radius, space, tint } from '@/theme';

type Look = Pick<Category, 'color' | 'icon'>;

export interface LookFieldsProps extends Look {
  onChange: (changes: Partial<Look>) => void;
}

export function LookFields({ color, icon, onChange }: LookFieldsProps) {
  return (
    <>
      <Labelled label="Colour">
        <View role="radiogroup" aria-label="Colour" style={styles.grid}>
          {Object.entries(CATEGORY_COLORS).map(([name, value]) => (
            <Tap
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={value === color}
              onPress={() => onChange({ color: value })}
              style={[layout.centre, styles.cell]}
            >
              <View style={[layout.centre, styles.swatch, { backgroundColor: value }]}>
                {value === color && <Glyph name="check" color={colors.onAccent} />}
              </View>
            </Tap>
          ))}
        </View>
      </Labelled>
      <Labelled label="Icon">
        <View role="radiogroup" aria-label="Icon" style={styles.grid}>
          {Object.keys(CATEGORY_GLYPHS).map((name) => (
            <Tap
              key={name}
              role="radio"
              aria-label={name.replace(/-\d*/g, ' ').trim()}
              aria-checked={name === icon}
              onPress={() => onChange({ icon: name })}
              style={[layout.centre, styles.cell]}
            >
              <View
                style={[
                  layout.frosted,
                  layout.centre,
                  styles.icon,
                  name === icon && { borderColor: color, backgroundColor: tint(color, 0.18) },
                ]}
              >
                <Glyph name={categoryGlyph(name)} color={name === icon ? color : colors.muted} />
              </View>
            </Tap>
          ))}
        </View>
      </Labelled>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  cell: { width: '16.6%' },
  swatch: { width: 38, height: 38, borderRadius: radius.pill },
  icon: { width: 42, height: 42, borderRadius: radius.control },
});
