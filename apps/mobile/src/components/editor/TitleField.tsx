import { foldText, recentTitles } from '@hourwick/core/entries';
import { View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { PillStrip } from '@/components/ui/PillStrip';
import { TextBox } from '@/components/ui/TextBox';
import { useTracker } from '@/providers/tracker';
import { layout } from '@/theme';

const MOST_SUGGESTIONS = 6;

export interface TitleFieldProps {
  categoryId: string;
  value: string;
  problem?: string;
  onChange: (title: string) => void;
}

/** A title, with the category's recent ones to tap. */
export function TitleField({ categoryId, value, problem, onChange }: TitleFieldProps) {
  const typed = foldText(value.trim());
  const suggestions = recentTitles(useTracker().ledger.data, categoryId)
    .filter((title) => title !== value && foldText(title).includes(typed))
    .slice(0, MOST_SUGGESTIONS);
  return (
    <View style={layout.tightStack}>
      <TextBox
        label="Title"
        placeholder="Optional"
        returnKeyType="done"
        value={value}
        problem={problem}
        onChangeText={onChange}
      />
      {suggestions.length > 0 && (
        <PillStrip>
          {suggestions.map((title) => (
            <Pill
              key={title}
              label={title}
              accessibilityHint="Uses this recent title"
              onPress={() => onChange(title)}
            />
          ))}
        </PillStrip>
      )}
    </View>
  );
}
