import { isolated, type SignedInPhone } from '@earshot/protocol';
import { useState, type ReactNode } from 'react';
import { myPhones, signOtherPhoneOut } from '../../api/account';
import { Button } from '../../components/common/Button';
import { Hint } from '../../components/common/Hint';
import { Loading } from '../../components/common/Loading';
import { Row } from '../../components/common/Row';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { PinSheet } from '../../components/pin/PinSheet';
import { usePhone } from '../../hooks/usePhone';
import { usePolled } from '../../hooks/useServerData';
import { dayOf } from '../../utils/times';

export const PhonesScreen = (): ReactNode => {
  const { server } = usePhone();
  const phones = usePolled(myPhones);
  const [chosen, setChosen] = useState<SignedInPhone | null>(null);
  return (
    <ScreenFrame title="Signed-in phones">
      <Hint>
        Each of these hears of your alarms and can see their maps. Sign out any that you do not
        know.
      </Hint>
      {phones.data?.map(phone => (
        <Row
          key={phone.id}
          icon="smartphone"
          title={phone.isThisPhone ? `${phone.name} (this phone)` : phone.name}
          detail={`Signed in ${dayOf(phone.signedInAt)}\nLast used ${dayOf(phone.lastUsedAt)}`}
        >
          {!phone.isThisPhone && (
            <Button
              kind="plainDanger"
              label="Sign out"
              spokenLabel={`Sign out ${phone.name}`}
              onPress={() => setChosen(phone)}
            />
          )}
        </Row>
      )) ?? <Loading query={phones} />}
      {chosen && (
        <PinSheet
          title="Sign a phone out"
          message={`${isolated(chosen.name)} will lose access to your account.`}
          onDone={pinHash => server.send(signOtherPhoneOut(chosen.id, pinHash))}
          onClose={() => setChosen(null)}
        />
      )}
    </ScreenFrame>
  );
};
