import { DURATIONS, formatCoordinates, isolated } from '@earshot/protocol';
import type { ReactNode } from 'react';
import { myContacts } from '../../api/contacts';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePhoneNow } from '../../hooks/useNow';
import { usePhone } from '../../hooks/usePhone';
import { useKnown } from '../../hooks/useServerData';
import type { OwnPress } from '../../stores/ownAlarmStore';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { CallPoliceButton } from '../common/CallPoliceButton';
import { Line } from '../common/Layout';

const reasonFor = ({ stage, heardAt }: OwnPress, now: number): string => {
  if (stage === 'ignored') return 'This press raised no alarm. If you need help, call or text.';
  return now - heardAt < DURATIONS.offlineQueue
    ? 'Earshot cannot be reached. It keeps trying.'
    : 'Earshot gave up after 30 minutes.';
};

/** Calls and texts often get through where data does not. */
export const NotSent = ({ press }: { press: OwnPress }): ReactNode => {
  const { device, surroundings } = usePhone();
  const contacts = useKnown(myContacts).data?.filter(({ isOwnNumber }) => !isOwnNumber) ?? [];
  const reason = reasonFor(press, usePhoneNow());
  useAnnouncement(`Not sent. ${reason}`);

  const call = useAction(device.links.call);
  const text = useAction(() => {
    const { fix } = surroundings.observe(device.clock.now());
    const plea =
      press.assignee === null ? 'I need help.' : `${isolated(press.assignee)} needs help.`;
    const place = fix ? ` Location: ${formatCoordinates(fix)}` : '';
    return device.links.composeText(
      contacts.map(({ phoneE164 }) => phoneE164),
      `SOS: ${plea}${place}`,
    );
  });

  return (
    <>
      <Banner tone="red" icon="error" title="Not sent" message={reason}>
        <Line wrap gap="s">
          <CallPoliceButton inLine kind="danger" />
          {contacts.length > 0 && (
            <Button
              inLine
              icon="sms"
              label="Text all"
              spokenLabel="Text all contacts"
              onPress={text.run}
            />
          )}
        </Line>
      </Banner>
      {contacts.map(({ id, name, phoneE164 }) => (
        <Button
          key={id}
          kind="outlined"
          icon="call"
          label={`Call ${isolated(name)}`}
          onPress={() => call.run(phoneE164)}
        />
      ))}
    </>
  );
};
