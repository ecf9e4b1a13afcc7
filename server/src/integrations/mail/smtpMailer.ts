import escapeHtml from 'escape-html';
import { createTransport } from 'nodemailer';
import MailComposer from 'nodemailer/lib/mail-composer';
import type { Email, Mailer } from './Mailer.js';

const SMTP_TIMEOUT_MS = 10_000;

function renderHtml({ subject, paragraphs }: Email): string {
  const body = paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph).replaceAll('\n', '<br>')}</p>`).join('\n');
  return `<div style="max-width:520px;margin:auto;padding:24px;font:16px/1.5 sans-serif;color:#12343B">
<p style="font-size:22px;font-weight:800;color:#1D626B">Minikent</p>
<h1 style="font-size:20px">${escapeHtml(subject)}</h1>
${body}
</div>`;
}

export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    pool: true,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async send(email) {
      const message = new MailComposer({
        from: sender,
        to: { name: '', address: email.to },
        subject: email.subject,
        text: email.paragraphs.join('\n\n'),
        html: renderHtml(email),
      }).compile();
      // A prebuilt message takes one socket write; a streamed one takes a write per MIME fragment.
      await transport.sendMail({ envelope: message.getEnvelope(), raw: await message.build() });
    },
    close: () => transport.close(),
  };
}
