import type { Incident } from '@earshot/protocol';
import type { ReactNode } from 'react';
import { incidentWording } from '../../content/incidents';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePhone } from '../../hooks/usePhone';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Hint } from '../common/Hint';
import { ScreenFrame } from '../common/ScreenFrame';
import { PeopleTold } from './PeopleTold';

export const OpenDrill = ({ incident }: { incident: Incident }): ReactNode => {
  const { ownAlarms } = usePhone();
  const end = useAction(() => ownAlarms.resolve(incident.id));
  const { detail } = incidentWording(incident);
  useAnnouncement(detail);
  return (
    <ScreenFrame
      title="Drill"
      footer={<Button label="End the drill" onPress={end.run} isBusy={end.isBusy} />}
    >
      <Banner tone="blue" icon="school" title="This is practice" message={detail} />
      <PeopleTold incident={incident} />
      <Hint>
        Contacts answer by replying OK, or on the page that the text links to. The drill ends by
        itself after a day.
      </Hint>
    </ScreenFrame>
  );
};
