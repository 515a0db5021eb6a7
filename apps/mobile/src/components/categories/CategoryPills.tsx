import type { Category } from '@hourwick/core/model';
import { View } from 'react-native';

import { categoryGlyph } from '@/components/ui/glyphs';
import { Pill, type PillProps } from '@/components/ui/Pill';
import { useData } from '@/providers/tracker';
import { layout } from '@/theme';

export function CategoryPill({
  category,
  ...rest
}: { category: Category } & Pick<PillProps, 'chosen' | 'onPress'>) {
  return <Pill label={category.name} glyph={categoryGlyph(category.icon)} color={category.color} {...rest} />;
}

export interface CategoryPillsProps {
  /** Shown even if it is archived. */
  chosenId?: string;
  onPick: (category: Category) => void;
}

export function CategoryPills({ chosenId, onPick }: CategoryPillsProps) {
  const offered = useData('categories').filter(({ id, archived }) => !archived || id === chosenId);
  return (
    <View {...(chosenId && { role: 'radiogroup', 'aria-label': 'Category' })} style={layout.wrap}>
      {offered.map((category) => (
        <CategoryPill
          key={category.id}
          category={category}
          chosen={chosenId ? category.id === chosenId : undefined}
          onPress={() => onPick(category)}
        />
      ))}
    </View>
  );
}
