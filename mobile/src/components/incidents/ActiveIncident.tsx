import { describeHelpers, isolated, type Incident } from '@earshot/protocol';
import { useState, type ReactNode } from 'react';
import { createLiveLink } from '../../api/incidents';
import { incidentWording } from '../../content/incidents';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePhone } from '../../hooks/usePhone';
import { countTexted } from '../../utils/deliveries';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { CallPoliceButton } from '../common/CallPoliceButton';
import { Hint } from '../common/Hint';
import { IconButton } from '../common/IconButton';
import { Line } from '../common/Layout';
import { ScreenFrame } from '../common/ScreenFrame';
import { StatStrip } from '../common/StatStrip';
import { TrailMap } from '../map/TrailMap';
import { PinSheet } from '../pin/PinSheet';
import { PeopleTold } from './PeopleTold';
import { Timeline } from './Timeline';

export const ActiveIncident = ({
  incident,
  onCancel,
}: {
  incident: Incident;
  onCancel(): void;
}): ReactNode => {
  const { device, server, ownAlarms } = usePhone();
  const [isResolving, setResolving] = useState(false);
  const resolveWithoutPin = useAction(() => ownAlarms.resolve(incident.id));
  const share = useAction(async () => {
    const { url } = await server.send(createLiveLink(incident.id));
    await device.share(`${isolated(incident.who)} needs help. Live map: ${url}`);
  });

  const { title, detail } = incidentWording(incident);
  const news = [detail, describeHelpers(incident)].filter(Boolean).join(' ');
  const hasPolice = incident.notifications.some(({ role }) => role === 'police');
  useAnnouncement(`${title} is on. ${news}`);

  const footer = (
    <Line wrap>
      <Button inLine kind="outlined" label="Cancel alarm" onPress={onCancel} />
      <Button
        inLine
        kind="accept"
        label="Resolved"
        spokenLabel="Mark as resolved"
        icon="check"
        onPress={() => setResolving(true)}
      />
    </Line>
  );
  return (
    <ScreenFrame
      title="Alarm"
      footer={footer}
      headerAction={<IconButton icon="share" label="Share the live map" onPress={share.run} />}
    >
      <Banner tone="red" icon="notifications-active" title={`${title} is on`} message={news} />
      <TrailMap
        fixes={incident.fixes}
        floorHint={incident.floorHint}
        helpers={incident.helperPositions}
      />
      <StatStrip
        stats={[
          { value: countTexted(incident), label: 'Texted', tone: 'blue' },
          { value: incident.answers.length, label: 'On it', tone: 'green' },
          { value: incident.helpersOnTheWay, label: 'Helpers on the way', tone: 'amber' },
        ]}
      />
      <PeopleTold incident={incident} />
      {!hasPolice && (
        <Hint>The police have not been texted: no number is available for this area.</Hint>
      )}
      <CallPoliceButton />
      <Timeline incident={incident} />
      {isResolving && (
        <PinSheet
          title="Mark as resolved"
          message="With your PIN, everyone gets an all-clear. Without it, your contacts are asked to call and check."
          onDone={pinHash => ownAlarms.resolve(incident.id, pinHash)}
          onClose={() => setResolving(false)}
        >
          <Button
            kind="plain"
            label="Resolve without the PIN"
            onPress={resolveWithoutPin.run}
            isBusy={resolveWithoutPin.isBusy}
          />
        </PinSheet>
      )}
    </ScreenFrame>
  );
};
