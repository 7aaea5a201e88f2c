import { DAY, isolated, type Contact, type PanicButton } from '@earshot/protocol';
import { batteryOf } from './battery';

const UNHEARD_TOO_LONG = 30 * DAY;

export interface Gap {
  message: string;
  remedy: 'addContact' | 'checkContacts' | 'testButton' | 'switchRelayOn';
  buttonId?: string;
}

interface Facts {
  contacts: Contact[];
  buttons: PanicButton[];
  isRelayOn: boolean;
  now: number;
}

export const getsOwnersAlarm = ({ isOwnNumber, textsStopped }: Contact): boolean =>
  !isOwnNumber && !textsStopped;

/** The next thing that would stop an alarm from working, or null when there is none. */
export const findGap = ({ contacts, buttons, isRelayOn, now }: Facts): Gap | null => {
  if (contacts.every(({ isOwnNumber }) => isOwnNumber)) {
    return { message: 'You have no contacts to text when you need help.', remedy: 'addContact' };
  }
  const unreachable = contacts.find(contact => contact.textsStopped || contact.lastTextFailed);
  if (unreachable) {
    const name = isolated(unreachable.name);
    const message = unreachable.textsStopped
      ? `${name} replied STOP, and gets no alarms until they reply START.`
      : `The last text to ${name} failed. Check the number, then run a drill.`;
    return { message, remedy: 'checkContacts' };
  }
  const flat = buttons.find(button => batteryOf(button).isLow);
  const button =
    flat ??
    buttons.find(
      each => now - Date.parse(each.lastHeardAt ?? each.registeredAt) >= UNHEARD_TOO_LONG,
    );
  if (button) {
    const trouble = flat
      ? 'has a low battery. Replace it, then test it.'
      : 'has not been heard for 30 days.';
    return {
      message: `${isolated(button.name)} ${trouble}`,
      remedy: 'testButton',
      buttonId: button.id,
    };
  }
  return isRelayOn
    ? null
    : { message: 'The relay is off, so this phone hears no buttons.', remedy: 'switchRelayOn' };
};
