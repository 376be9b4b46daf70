import type { PreviewControls } from '../preview/previewControls';
import { Section } from './fields';
import { devApi, useDevList } from './useDevList';

const MAX_MAIL_COUNT = 4;

export function MailboxSection({ device }: PreviewControls) {
  const mails = useDevList(devApi.listMail) ?? [];
  return (
    <Section title="Mailbox">
      {mails.length === 0 && <p>Sign-in mail arrives here.</p>}
      {mails.slice(0, MAX_MAIL_COUNT).map(mail => (
        <article key={mail.text}>
          <details>
            <summary>{mail.to}</summary>
            <iframe title={mail.subject} sandbox="" srcDoc={mail.html} />
          </details>
          <small>{mail.subject}</small>
          <div className="row">
            <code>{mail.code}</code>
            {mail.link && (
              <button onClick={() => device.openLink(mail.link)}>
                Open link
              </button>
            )}
          </div>
        </article>
      ))}
    </Section>
  );
}
