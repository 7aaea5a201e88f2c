import {
  LIVE_STATUS_WORDING,
  describeHelpers,
  describeWhoIsOnIt,
  isOpen,
  isolated,
  type FollowedAlarm,
} from '@earshot/protocol';
import type { ReactNode } from 'react';
import { answerAlarm, followedAlarmById } from '../../api/followedAlarms';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { CallPoliceButton } from '../../components/common/CallPoliceButton';
import { Line } from '../../components/common/Layout';
import { Loading } from '../../components/common/Loading';
import { Row } from '../../components/common/Row';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { TrailMap } from '../../components/map/TrailMap';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePhone } from '../../hooks/usePhone';
import { usePolled } from '../../hooks/useServerData';
import type { ScreenProps } from '../../types/navigation.types';
import { isGone } from '../../utils/failures';

const ICONS = {
  red: 'notifications-active',
  amber: 'warning',
  green: 'check-circle',
  blue: 'school',
} as const;

const AlarmView = ({ alarm }: { alarm: FollowedAlarm }): ReactNode => {
  const { tone, headline, advice } = LIVE_STATUS_WORDING[alarm.status];
  const title = headline(isolated(alarm.who));
  const isLive = isOpen(alarm) && alarm.status !== 'drill';
  const answers = describeWhoIsOnIt(alarm.answers, !isLive);
  const helpers = describeHelpers(alarm);
  useAnnouncement(title);
  return (
    <>
      <Banner tone={tone} icon={ICONS[tone]} title={title} message={advice} />
      {(isLive || alarm.fixes.length > 0) && (
        <TrailMap fixes={alarm.fixes} floorHint={alarm.floorHint} />
      )}
      {answers && (
        <Row
          icon="check"
          tone="green"
          title={answers}
          detail={alarm.hasAnswered ? 'Your answer was sent.' : null}
        />
      )}
      {helpers && <Row icon="directions-run" tone="amber" title={helpers} />}
      {(tone === 'red' || tone === 'amber') && <CallPoliceButton />}
    </>
  );
};

/** The live map, for a contact who has the app. */
export const FollowedAlarmScreen = ({ route }: ScreenProps<'FollowedAlarm'>): ReactNode => {
  const { device, server } = usePhone();
  const query = usePolled(followedAlarmById(route.params.id));
  const answer = useAction(() => server.send(answerAlarm(route.params.id)));
  const directions = useAction(device.links.showDirections);
  const alarm = isGone(query.error) ? undefined : query.data;
  const newest = alarm?.status === 'allClear' ? undefined : alarm?.fixes.at(-1);

  const footer = (newest || alarm?.canAnswer) && (
    <Line wrap>
      {newest && (
        <Button
          inLine
          kind="outlined"
          icon="directions"
          label="Directions"
          onPress={() => directions.run(newest)}
        />
      )}
      {alarm?.canAnswer && (
        <Button
          inLine
          kind="accept"
          label="I’m on it"
          onPress={answer.run}
          isBusy={answer.isBusy}
        />
      )}
    </Line>
  );
  return (
    <ScreenFrame title={alarm?.status === 'drill' ? 'Drill' : 'Alarm'} footer={footer}>
      {alarm ? <AlarmView alarm={alarm} /> : <Loading query={query} />}
    </ScreenFrame>
  );
};
