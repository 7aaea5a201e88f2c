import type { Delivery, Incident } from '@earshot/protocol';
import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { usePhone } from '../../hooks/usePhone';
import type { Tone } from '../../theme';
import { peopleTold, type Told } from '../../utils/deliveries';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Disc } from '../common/Disc';
import { Column, Line } from '../common/Layout';
import { Pill } from '../common/Pill';
import { Section } from '../common/Section';

const STATUSES: Record<Delivery['status'], { word: string; tone: Tone }> = {
  queued: { word: 'waiting', tone: 'amber' },
  sent: { word: 'sent', tone: 'blue' },
  delivered: { word: 'delivered', tone: 'green' },
  failed: { word: 'failed', tone: 'red' },
};

const DeliveryPill = ({ delivery }: { delivery: Delivery }): ReactNode => {
  const { word, tone } = STATUSES[delivery.status];
  const label = delivery.stopped
    ? 'Replied STOP'
    : `${delivery.channel === 'sms' ? 'Text' : 'App alert'} ${word}`;
  return <Pill label={label} tone={tone} />;
};

const PersonRow = ({ name, target, role, sms, push, hasAnswered }: Told): ReactNode => {
  const call = useAction(usePhone().device.links.call);
  const hasFailed = sms?.status === 'failed' || push?.status === 'failed';
  return (
    <Card role="group" aria-label={name}>
      <Line>
        <Disc name={name} icon={role === 'police' ? 'local-police' : undefined} size={40} />
        <Column fill gap="xs">
          <AppText variant="title">{name}</AppText>
          <Line wrap gap="xs">
            {hasAnswered && <Pill label="Answered" tone="green" />}
            {sms && <DeliveryPill delivery={sms} />}
            {push && <DeliveryPill delivery={push} />}
          </Line>
        </Column>
      </Line>
      {hasFailed && (
        <Button
          kind="outlined"
          icon="call"
          label="Call"
          spokenLabel={`Call ${name}`}
          onPress={() => call.run(target)}
        />
      )}
    </Card>
  );
};

export const PeopleTold = ({ incident }: { incident: Incident }): ReactNode => {
  const people = peopleTold(incident);
  if (people.length === 0) return null;
  return (
    <Section title="Messages">
      {people.map(person => (
        <PersonRow key={person.target} {...person} />
      ))}
    </Section>
  );
};
