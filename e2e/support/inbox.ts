import { expect } from '@playwright/test';
import axios from 'axios';

import { inboxUrl } from './environment';

export interface Mail {
  time: string;
  subject: string;
  text: string;
  html: string;
  to: { address: string }[];
  attachments?: { filename: string; contentType: string }[];
}

/** Returns every mail to `recipient`, oldest first. */
export async function listMails(recipient: string): Promise<Mail[]> {
  const { data } = await axios.get<Mail[]>(`${inboxUrl}/api/email`);
  return data.filter(({ to }) =>
    to.some(({ address }) => address === recipient),
  );
}

/** Returns the newest mail to `recipient` whose subject or text matches `pattern`. */
export async function waitForMail(
  recipient: string,
  pattern = /./,
  receivedSince = new Date(0),
): Promise<Mail> {
  let mail: Mail | undefined;
  await expect
    .poll(
      async () => {
        mail = (await listMails(recipient)).findLast(
          ({ time, subject, text }) =>
            new Date(time) >= receivedSince &&
            pattern.test(`${subject}\n${text}`),
        );
        return mail;
      },
      { message: `mail to ${recipient} matching ${pattern}` },
    )
    .toBeDefined();
  return mail as Mail;
}

export async function waitForSignInLink(
  recipient: string,
  receivedSince?: Date,
): Promise<string> {
  const linkPattern = /http\S+\/sign-in\?token=\S+/;
  const { text } = await waitForMail(recipient, linkPattern, receivedSince);
  return String(linkPattern.exec(text));
}
