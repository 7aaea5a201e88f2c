import { SECOND } from '@earshot/protocol';
import { createTransport } from 'nodemailer';
import type { ProductionSettings } from '../core/settings';
import type { MailSender } from './mailSender';

const PATIENCE = 10 * SECOND;

export const createSmtpSender = (settings: ProductionSettings): MailSender => {
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: PATIENCE,
    greetingTimeout: PATIENCE,
    socketTimeout: PATIENCE,
  });
  return {
    send: async mail => void (await transport.sendMail({ ...mail, from: settings.MAIL_FROM })),
  };
};
