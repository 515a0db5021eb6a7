import { describePreview, type Preview } from '@hourwick/core/transfer';
import { useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Frost } from '@/components/ui/Frost';
import { GlyphTile } from '@/components/ui/Glyph';
import { RowGroup, SwitchRow } from '@/components/ui/Rows';
import { Txt } from '@/components/ui/Txt';
import { colors, layout } from '@/theme';

const SECTIONS = [
  { key: 'add', title: 'Will add', name: 'plus', color: colors.good },
  { key: 'update', title: 'Will update', name: 'rotate-ccw', color: colors.calm },
  { key: 'adjust', title: 'Will adjust', name: 'sliders-horizontal', color: colors.accent },
  { key: 'skip', title: 'Will skip', name: 'skip-forward', color: colors.muted },
] as const;

const LINES_AT_ONCE = 20;

export interface PreviewListsProps {
  preview: Preview;
  /** The user's marks on new categories, by id. */
  productive: Record<string, boolean>;
  onProductive: (marks: Record<string, boolean>) => void;
}

export function PreviewLists({ preview, productive, onProductive }: PreviewListsProps) {
  const [shown, setShown] = useState(LINES_AT_ONCE);
  const lines = describePreview(preview);
  const { newCategories } = preview.summary;
  const unreadable = preview.report?.unreadable ?? [];
  return (
    <>
      <View style={layout.stack}>
        {SECTIONS.filter(({ key }) => lines[key].length > 0).map(({ key, title, ...look }) => (
          <Frost key={key} accessible testID={`import-${key}`} style={layout.row}>
            <GlyphTile {...look} />
            <View style={layout.fill}>
              <Txt kind="eyebrow">{title}</Txt>
              {lines[key].map((line) => (
                <Txt key={line} color={colors.text}>
                  {line}
                </Txt>
              ))}
            </View>
          </Frost>
        ))}
      </View>
      {preview.incoming.kind === 'sheet' && newCategories.length > 0 && (
        <RowGroup title="Which new categories are productive?">
          {newCategories.map(({ id, name, ...category }) => (
            <SwitchRow
              key={id}
              label={name}
              value={productive[id] ?? category.productive}
              onChange={(value) => onProductive({ ...productive, [id]: value })}
            />
          ))}
        </RowGroup>
      )}
      {unreadable.length > 0 && (
        <Frost title="Rows that cannot be read">
          {unreadable.slice(0, shown).map(({ line, reason }) => (
            <Txt key={line}>{`Line ${line}: ${reason}.`}</Txt>
          ))}
          {unreadable.length > shown && (
            <ActionButton label="Show more" tone="quiet" onPress={() => setShown(shown * 2)} />
          )}
        </Frost>
      )}
    </>
  );
}
