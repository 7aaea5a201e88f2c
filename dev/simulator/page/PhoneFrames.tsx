import type { ReactNode } from 'react';
import { PHONES, PHONE_IDS } from '../world/cast';
import { useWorld } from './simulator';

/** Every phone that is on runs the app. Only the one in hand is seen. */
export const PhoneFrames = (): ReactNode => {
  const handsets = useWorld('handsets');
  const inHand = useWorld('inHand');
  const isSmallScreen = useWorld('isSmallScreen');
  const { isOn, buzzes } = handsets[inHand];
  return (
    <section className="handset" data-small={isSmallScreen} aria-label="Phone">
      {PHONE_IDS.filter(id => handsets[id].isOn).map(id => (
        <iframe
          key={id + handsets[id].platform}
          name={id}
          title={`Phone: ${PHONES[id].label}`}
          src="phone.html"
          inert={id !== inHand}
        />
      ))}
      {!isOn && <p>This phone is switched off.</p>}
      {buzzes > 0 && <div key={buzzes} className="buzz" />}
    </section>
  );
};
