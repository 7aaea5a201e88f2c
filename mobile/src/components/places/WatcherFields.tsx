import { LIMITS, WATCHER_LIMIT_MESSAGE, formatPhoneNumber, toE164 } from '@earshot/protocol';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { myAccount } from '../../api/account';
import { myContacts } from '../../api/contacts';
import { myPlaces } from '../../api/places';
import { useKnown } from '../../hooks/useServerData';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Hint } from '../common/Hint';
import { Line } from '../common/Layout';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { AppLinkRow } from '../contacts/AppLinkRow';
import { FormField } from '../forms/TextField';
import type { PlaceFormPart } from './placeForm';

export const WatcherFields = ({
  form: { control },
  placeId,
}: PlaceFormPart & { placeId?: string }): ReactNode => {
  const { fields, append, remove } = useFieldArray({ control, name: 'watchers' });
  const [isPicking, setPicking] = useState(false);
  const regionCode = useKnown(myAccount).data?.regionCode;
  const numbers = useWatch({ control, name: 'watchers' }).map(({ phoneE164 }) =>
    toE164(phoneE164, regionCode),
  );
  const saved = useKnown(myPlaces).data?.find(({ id }) => id === placeId)?.watchers;
  const contacts =
    useKnown(myContacts).data?.filter(
      ({ phoneE164, isOwnNumber }) => !isOwnNumber && !numbers.includes(phoneE164),
    ) ?? [];
  const isFull = fields.length >= LIMITS.watchers;

  const pick = (name: string, phoneE164: string): void => {
    setPicking(false);
    append({ name, phoneE164 }, { shouldFocus: false });
  };

  return (
    <Section title="Watchers" count={`${fields.length} of ${LIMITS.watchers}`}>
      {fields.length === 0 && (
        <Hint>
          Watchers get a text when you arrive or leave. They never see where else you are.
        </Hint>
      )}
      {fields.map(({ id }, index) => {
        const person = saved?.find(({ phoneE164 }) => phoneE164 === numbers[index]);
        return (
          <Card key={id} role="group" aria-label={`Watcher ${index + 1}`}>
            <FormField
              control={control}
              name={`watchers.${index}.name`}
              label="Name"
              icon="person"
              autoCapitalize="words"
            />
            <FormField
              control={control}
              name={`watchers.${index}.phoneE164`}
              label="Phone number"
              icon="phone"
              keyboardType="phone-pad"
            />
            {person ? (
              <AppLinkRow person={person} />
            ) : (
              <Hint>Once the place is saved, you can invite them to the app from here.</Hint>
            )}
            <Button
              kind="plainDanger"
              label="Remove"
              spokenLabel={`Remove watcher ${index + 1}`}
              onPress={() => remove(index)}
            />
          </Card>
        );
      })}
      <Line wrap>
        <Button
          inLine
          kind="outlined"
          label="Add watcher"
          disabled={isFull}
          onPress={() => append({ name: '', phoneE164: '' })}
        />
        {contacts.length > 0 && (
          <Button
            inLine
            kind="outlined"
            label="From contacts"
            disabled={isFull}
            onPress={() => setPicking(true)}
          />
        )}
      </Line>
      {isFull && <Hint centred>{WATCHER_LIMIT_MESSAGE}</Hint>}
      {isPicking && (
        <Sheet title="Choose a contact" onClose={() => setPicking(false)}>
          {contacts.map(({ id, name, phoneE164 }) => {
            const number = formatPhoneNumber(phoneE164);
            return (
              <Row
                key={id}
                icon="person"
                title={name}
                detail={number}
                onPress={() => pick(name, number)}
              />
            );
          })}
        </Sheet>
      )}
    </Section>
  );
};
