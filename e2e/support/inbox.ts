import { expect } from '@playwright/test';
import axios from 'axios';

import { inboxUrl } from './environment';

export interface Mail {
  subject: string;
  text: string;
  html: string;
  to: { address: string }[];
  attachments?: { filename: string; contentType: string }[];
}

/** Returns the newest mail to `recipient` whose subject or text matches `pattern`. */
export async function waitForMail(
  recipient: string,
  pattern = /./,
): Promise<Mail> {
  let mail: Mail | undefined;
  await expect
    .poll(
      async () => {
        const { data } = await axios.get<Mail[]>(`${inboxUrl}/api/email`);
        mail = data.findLast(
          ({ to, subject, text }) =>
            to.some(({ address }) => address === recipient) &&
            pattern.test(`${subject}\n${text}`),
        );
        return mail;
      },
      { message: `mail to ${recipient} matching ${pattern}` },
    )
    .toBeDefined();
  return mail as Mail;
}

export async function waitForSignInLink(recipient: string): Promise<string> {
  const linkPattern = /http\S+\/sign-in\?token=\S+/;
  const { text } = await waitForMail(recipient, linkPattern);
  return String(linkPattern.exec(text));
}
