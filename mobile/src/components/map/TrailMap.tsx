import {
  MINUTE,
  formatAccuracy,
  formatAge,
  formatCoordinates,
  isolated,
  type Point,
  type TrailFix,
} from '@earshot/protocol';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { clockTime } from '../../utils/times';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Hint } from '../common/Hint';
import { Line } from '../common/Layout';
import { MapFrame } from './MapFrame';

interface Props {
  fixes: TrailFix[];
  floorHint: string | null;
  helpers?: Point[];
}

const LISTED_FIXES = 10;

const FixAge = ({ fix }: { fix: TrailFix }): ReactNode => {
  const age = useNow() - Date.parse(fix.receivedAt);
  const isOld = age >= MINUTE;
  return (
    <Line wrap style={styles.age}>
      <AppText variant={isOld ? 'label' : 'secondary'} ink={isOld ? 'amber' : 'muted'}>
        {isOld ? 'Last seen' : 'Seen'} {formatAge(age)}
      </AppText>
      <Hint>Accuracy {formatAccuracy(fix.accuracyM)}</Hint>
    </Line>
  );
};

export const TrailMap = ({ fixes, floorHint, helpers = [] }: Props): ReactNode => {
  const newest = fixes.at(-1);
  const hint = floorHint && isolated(floorHint);
  if (!newest) {
    return (
      <Banner
        tone="amber"
        icon="location-searching"
        title="The location is not known yet"
        message={hint ?? 'It appears here as soon as a phone has one.'}
      />
    );
  }

  const bar = (
    <>
      {hint ? <AppText variant="title">{hint}</AppText> : null}
      <AppText variant="label" selectable>
        {formatCoordinates(newest)}
      </AppText>
      <FixAge fix={newest} />
    </>
  );
  const list = fixes
    .slice(-LISTED_FIXES)
    .reverse()
    .map((fix, index) => (
      <Line key={index} wrap gap="xs" style={styles.fix}>
        <Hint>{clockTime(fix.receivedAt, newest.receivedAt, 'HH:mm:ss')}</Hint>
        <AppText variant="secondary">{formatCoordinates(fix)}</AppText>
        <Hint>{formatAccuracy(fix.accuracyM)}</Hint>
      </Line>
    ));
  return (
    <MapFrame
      bar={bar}
      list={list}
      centre={newest}
      radiusM={newest.accuracyM}
      isExact
      trail={fixes}
      helpers={helpers}
    />
  );
};

const styles = StyleSheet.create({ age: { rowGap: 0 }, fix: { justifyContent: 'space-between' } });
