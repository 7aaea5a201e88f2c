import type { Clock } from '@earshot/protocol';
import type { Mail, MailSender } from '../../server/src/mail/mailSender';
import type { Sms, SmsOutcome, SmsSender } from '../../server/src/sms/smsSender';

interface RecordedText extends Sms {
  at: number;
  outcome?: SmsOutcome;
}

export interface RecordingSms extends SmsSender {
  /** Every attempt, in the order in which it was handed over. */
  texts: RecordedText[];
  /** Replace it to script what the gateway answers. */
  outcomeFor(sms: Sms): SmsOutcome | Promise<SmsOutcome>;
}

export const createRecordingSms = (clock: Clock): RecordingSms => {
  const recorder: RecordingSms = {
    texts: [],
    outcomeFor: () => 'delivered',
    async send(sms) {
      const text: RecordedText = { ...sms, at: clock.now() };
      recorder.texts.push(text);
      return (text.outcome = await recorder.outcomeFor(sms));
    },
  };
  return recorder;
};

export interface RecordingMail extends MailSender {
  mails: (Mail & { at: number })[];
}

export const createRecordingMail = (clock: Clock): RecordingMail => {
  const mails: RecordingMail['mails'] = [];
  return { mails, send: async mail => void mails.push({ ...mail, at: clock.now() }) };
};
