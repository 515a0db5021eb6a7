import type { Share } from '@hourwick/core/analytics';
import { formatDuration } from '@hourwick/core/calendar';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Frost } from '@/components/ui/Frost';
import { Glyph } from '@/components/ui/Glyph';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { useTextScale } from '@/hooks/use-room';
import { colors, layout, radius, space } from '@/theme';

import { describeShare, ShareRing } from './ShareRing';

const ROWS_AT_FIRST = 4;

export interface SharesCardProps {
  shares: Share[];
  total: number;
  /** A line below the ring and its legend. */
  children: ReactNode;
}

export function SharesCard({ shares, total, children }: SharesCardProps) {
  const [chosenId, setChosenId] = useState<string>();
  const [showsAll, setShowsAll] = useState(false);
  const flexBasis = 150 * useTextScale();
  const chosen = shares.find((share) => share.category.id === chosenId);
  const choose = (share?: Share) => setChosenId(share === chosen ? undefined : share?.category.id);
  const folds = shares.length > ROWS_AT_FIRST + 1;
  const listed = shares.filter(
    (share, index) => !folds || showsAll || index < ROWS_AT_FIRST || share === chosen,
  );

  return (
    <Frost style={styles.card}>
      <View style={[layout.wrap, layout.centre]}>
        <View style={styles.ring}>
          <ShareRing shares={shares} total={total} chosen={chosen} onChoose={choose} />
        </View>
        <View style={[styles.legend, { flexBasis: showsAll ? '100%' : flexBasis }]}>
          {shares.length === 0 && <Txt centred>Nothing tracked in this range.</Txt>}
          {listed.map((share) => (
            <Tap
              key={share.category.id}
              aria-label={describeShare(share)}
              onPress={() => choose(share)}
              style={[layout.tightRow, styles.row, share === chosen && styles.chosen]}
            >
              <View style={[styles.dot, { backgroundColor: share.category.color }]} />
              <View style={layout.fill}>
                <Txt color={colors.text} numberOfLines={2}>
                  {share.category.name}
                </Txt>
                {share === chosen && <Txt kind="caption">{formatDuration(share.length)}</Txt>}
              </View>
              <Txt kind="caption" tabular>
                {share.percent}%
              </Txt>
            </Tap>
          ))}
          {folds && (
            <Tap
              aria-expanded={showsAll}
              onPress={() => setShowsAll(!showsAll)}
              style={[layout.tightRow, styles.row]}
            >
              <Txt kind="label" color={colors.accent}>
                {showsAll ? 'Show fewer' : `Show all ${shares.length}`}
              </Txt>
              {!showsAll && <Glyph name="chevron-down" size={16} color={colors.accent} />}
            </Tap>
          )}
        </View>
      </View>
      {children && <View style={styles.footer}>{children}</View>}
    </Frost>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.sm },
  ring: { padding: space.sm },
  legend: { flexGrow: 1, flexShrink: 1 },
  row: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.control },
  chosen: { backgroundColor: colors.frost },
  dot: { width: 8, height: 8, borderRadius: 4 },
  footer: {
    alignItems: 'center',
    marginHorizontal: space.sm,
    paddingTop: space.sm,
    paddingBottom: space.xxs,
    borderTopWidth: 1,
    borderTopColor: colors.frost,
  },
});
