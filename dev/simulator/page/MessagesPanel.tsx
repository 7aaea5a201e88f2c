import { appLink, parseAppLink } from '@earshot/protocol';
import { useActionState, type ReactNode } from 'react';
import { NUMBERS, PHONES } from '../world/cast';
import { REPLY_SECRET, TEXT_OUTCOMES, type ControlState } from '../world/control';
import { changeHandset } from '../world/worldStore';
import { useControl, useWorld } from './simulator';
import { timeOfDay } from './useClock';

interface Message {
  heading: string;
  text: string;
  at: number;
  outcome?: string;
  /** The number that a reply would come from. */
  number?: string;
}

const nameOf = (number: string): string =>
  Object.entries(NUMBERS).find(([, known]) => known === number)?.[0] ?? number;

/** Sends what Kannel would forward. */
const ReplyForm = ({ from }: { from: string }): ReactNode => {
  const [sent, send] = useActionState(async (_: string, form: FormData) => {
    const text = String(form.get('text'));
    const response = await fetch(
      `/sms/replies?${new URLSearchParams({ secret: REPLY_SECRET, from, text })}`,
    );
    return response.ok ? `Replied “${text}”` : 'The reply failed';
  }, '');
  return (
    <form className="line" action={send}>
      <input
        className="grow"
        name="text"
        aria-label="Reply"
        placeholder={sent || 'OK, STOP or START'}
        required
        autoComplete="off"
      />
      <button>Reply</button>
    </form>
  );
};

const MessageCard = ({ heading, text, at, outcome, number }: Message): ReactNode => {
  const inHand = useWorld('inHand');
  const link = parseAppLink(text.replace(/\S+\/auth\/link\//, appLink('sign-in', '')));
  return (
    <article className="message" aria-label={heading}>
      <div className="line spread">
        <b>{heading}</b>
        <small>
          {outcome && `${outcome} · `}
          {timeOfDay(at)}
        </small>
      </div>
      <p>
        {text
          .trim()
          .split(/(http:\/\/\S+)/)
          .map((part, index) =>
            index % 2 ? (
              <a key={index} href={part} target="_blank" rel="noreferrer">
                {part}
              </a>
            ) : (
              part
            ),
          )}
      </p>
      {link ? (
        <button
          onClick={() =>
            changeHandset(window.simulator.world, inHand, {
              openedLink: appLink(link.kind, link.value),
            })
          }
        >
          Open the link on this phone
        </button>
      ) : (
        number && outcome !== 'failed' && <ReplyForm from={number} />
      )}
    </article>
  );
};

export const MessagesPanel = (): ReactNode => {
  const { texts, mails, textOutcome } = useControl();
  const messages: Message[] = [
    ...texts.map(text => ({ ...text, heading: `Text to ${nameOf(text.to)}`, number: text.to })),
    ...mails.map(mail => ({ ...mail, heading: `Mail to ${mail.to}` })),
    ...useWorld('handovers').map(handover => ({
      ...handover,
      heading: `${handover.to}, on ${PHONES[handover.phone].label}’s phone`,
    })),
  ];
  const newestFirst = [...messages.entries()].reverse().sort(([, a], [, b]) => b.at - a.at);

  return (
    <section className="card messages" aria-label="Messages">
      <div className="line spread">
        <h2>Messages</h2>
        <label>
          New texts are{' '}
          <select
            value={textOutcome}
            onChange={({ target }) =>
              void window.simulator.steer({
                textOutcome: target.value as ControlState['textOutcome'],
              })
            }
          >
            {TEXT_OUTCOMES.map(outcome => (
              <option key={outcome}>{outcome}</option>
            ))}
          </select>
        </label>
      </div>
      {messages.length === 0 && (
        <small>Texts, mails and what phones share appear here. Nothing leaves this computer.</small>
      )}
      {newestFirst.map(([index, message]) => (
        <MessageCard key={index} {...message} />
      ))}
    </section>
  );
};
