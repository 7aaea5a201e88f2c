import { SECOND } from '@earshot/protocol';
import { useTheme } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePhone, useStatus } from '../../hooks/usePhone';
import { SIZE, SOLID, SPACE, usePalette } from '../../theme';
import type { StreetMapProps } from '../../types/device.types';
import { Card } from '../common/Card';
import { Hint } from '../common/Hint';
import { IconButton } from '../common/IconButton';
import { Column, Line } from '../common/Layout';

interface Props extends Omit<StreetMapProps, 'dark' | 'colors' | 'onLoaded'> {
  bar: ReactNode;
  /** The same in words. It is shown when there is no map, and is always on offer. */
  list: ReactNode;
}

// The map reports no failure to load its tiles, only success.
const TILES_WITHIN = 8 * SECOND;

export const MapFrame = ({ bar, list, ...map }: Props): ReactNode => {
  const { StreetMap, clock } = usePhone().device;
  const { dark } = useTheme();
  const { primary } = usePalette();
  const height = useWindowDimensions().height * 0.36;
  const isOnline = useStatus('isOnline');
  const [tiles, setTiles] = useState<'loading' | 'loaded' | 'late'>('loading');
  const [wantsList, setWantsList] = useState(false);
  useEffect(
    () => (tiles === 'loading' ? clock.after(TILES_WITHIN, () => setTiles('late')) : undefined),
    [clock, tiles],
  );

  const hasMap = StreetMap && (tiles === 'loaded' || (tiles === 'loading' && isOnline));
  const showsList = wantsList || !hasMap;
  const colors = { marker: primary, ring: primary, trail: SOLID.orange, helper: SOLID.accept };

  return (
    <Card style={styles.frame}>
      <Line gap="xs" style={styles.bar}>
        <Column fill>{bar}</Column>
        {hasMap && (
          <IconButton
            ink="primary"
            icon={wantsList ? 'map' : 'list'}
            label={wantsList ? 'Show the map' : 'Show as a list'}
            onPress={() => setWantsList(!wantsList)}
          />
        )}
      </Line>
      {StreetMap && (
        // It stays mounted behind the list, so that tiles that come late still bring it back.
        <View aria-hidden style={[{ height }, showsList && styles.behind]}>
          <StreetMap {...map} dark={dark} colors={colors} onLoaded={() => setTiles('loaded')} />
        </View>
      )}
      {showsList && (
        <Column gap="s" style={styles.list}>
          {StreetMap && !hasMap && <Hint>The map did not load.</Hint>}
          {list}
        </Column>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  frame: { padding: 0, gap: 0, overflow: 'hidden' },
  bar: {
    minHeight: SIZE.touch,
    paddingLeft: SPACE.m,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.s,
  },
  behind: { position: 'absolute', left: 0, right: 0, opacity: 0, pointerEvents: 'none' },
  list: { paddingHorizontal: SPACE.m, paddingBottom: SPACE.m },
});
