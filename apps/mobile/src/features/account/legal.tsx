import type { ReactElement } from 'react';
import identity from '../../../identity.json';
import { Document } from './document';

const PRIVACY = [
  [
    'In short',
    'Your prayers and notes are yours. The app has no advertising, no analytics and no trackers, and it sells nothing about you.',
  ],
  [
    'Without an account',
    'What you write stays on your device. The app still fetches devotionals and lessons from the server, which sees your network address as any website does.',
  ],
  [
    'With an account',
    'The server stores your email address, a hash of your password, your profile, prayers, notes, highlights, plans, reading history and conversations, so that your devices agree. It also stores when you signed up and consented, your sign-in sessions, how many questions you have asked today and the state of any subscription.',
    'These can show your religious beliefs, so they are stored only with the consent that you give by creating an account. Deleting the account withdraws it.',
    'Everything is encrypted on its way to the server. It is not end-to-end encrypted: whoever runs the server could read its database. Editors cannot see your prayers, notes or conversations, and none of them is written to a log or a notification.',
  ],
  [
    'The study companion',
    'Questions are answered on our own server unless it is set to use an outside AI model. In that case the app names the provider and asks you first. The provider then receives your question, the last 20 messages of that conversation and your reading level. It never receives your name, email, prayers or notes.',
    'If you report a reply, editors see that reply and your reason, but not your question or who you are.',
  ],
  [
    'Others who are involved',
    'Apple or Google handles payment, and is given a random account number to tie the purchase to you; we never see your card. A mail service carries password reset emails. Reading aloud uses your device’s own speech service.',
  ],
  [
    'Your choices',
    'In Settings you can export everything, or delete your account. Deletion ends access at once, erases your data after 7 days, and clears it from backups within 30. A one-way hash of the account number is kept, so that a backup can never bring the account back.',
    `You can also delete it at ${identity.serverUrl}/delete-account, or write to ${identity.supportEmail}.`,
  ],
];

const TERMS = [
  [
    'What this is',
    `${identity.name} helps you read Scripture, reflect and pray. It is for your own use. What you write remains yours; you allow us to store it and show it to you.`,
  ],
  [
    'What it is not',
    'The library and the study companion can be wrong. They are not medical, legal or crisis advice, and they do not replace a church or a person who knows you. In an emergency, call your local emergency number.',
  ],
  [
    'Free and Premium',
    'The daily Scripture and devotional, the Bible, prayer, the introductory lessons and three companion questions a day are free.',
    'Premium opens every lesson and removes the daily count of questions, up to a fair-use cap of 200 a day. It is billed by the App Store or Google Play each week, month or year, and renews until you cancel it there. Refunds follow the store’s rules. Deleting your account does not cancel it.',
    'When Premium ends you keep your progress and all that you wrote.',
  ],
  [
    'Your account',
    'Keep your password to yourself, and do not use the service to break the law or to disrupt it for others. You may leave at any time, from Settings.',
  ],
  ['Contact', identity.supportEmail],
];

export function Privacy(): ReactElement {
  return <Document title="Privacy" sections={PRIVACY} />;
}

export function Terms(): ReactElement {
  return <Document title="Terms" sections={TERMS} />;
}
