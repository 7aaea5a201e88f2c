import { LIMITS, MINUTE, SECOND, formatAge, isolated, type PanicButton } from '@earshot/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useNow';
import { batteryOf } from '../../utils/battery';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Disc } from '../common/Disc';
import { Hint } from '../common/Hint';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Column, Line } from '../common/Layout';

const LastHeard = ({ at }: { at: string }): ReactNode => {
  const age = useNow(10 * SECOND) - Date.parse(at);
  return `Heard ${formatAge(age < MINUTE ? 0 : age)}`;
};

export const ButtonCard = ({ button }: { button: PanicButton }): ReactNode => {
  const navigation = useNavigation();
  const { id, name, carriedByOwner, assigneeLabel, lastHeardAt, activationCount } = button;
  const { percent, isEstimate, isLow } = batteryOf(button);
  return (
    <Card>
      <Line>
        <Disc icon="radio-button-checked" />
        <Column fill>
          <AppText variant="title">{name}</AppText>
          <Hint>Carried by {carriedByOwner ? 'you' : isolated(assigneeLabel)}</Hint>
        </Column>
        <IconButton
          icon="edit"
          label={`Edit ${name}`}
          onPress={() => navigation.navigate('ButtonForm', { button })}
        />
      </Line>
      <Column gap="xs">
        <Line gap="s">
          <Icon name="hearing" size={18} />
          <AppText variant="secondary">
            {lastHeardAt ? <LastHeard at={lastHeardAt} /> : 'Not heard yet'}
          </AppText>
        </Line>
        <Line gap="s">
          <Icon
            name={isLow ? 'battery-alert' : 'battery-full'}
            ink={isLow ? 'amber' : 'muted'}
            size={18}
          />
          <AppText variant={isLow ? 'label' : 'secondary'} ink={isLow ? 'amber' : 'text'}>
            {isLow ? 'Low battery:' : 'Battery'} {isEstimate && 'about '}
            {percent}% · {activationCount} of {LIMITS.ratedActivations} presses used
          </AppText>
        </Line>
      </Column>
      <Button
        kind="outlined"
        icon="touch-app"
        label="Test button"
        spokenLabel={`Test button: ${name}`}
        onPress={() => navigation.navigate('TestButton', { id })}
      />
    </Card>
  );
};
