import { CONTENT_STATUS_KEY } from '@devotional/client';
import type { ContentStatus } from '@devotional/domain';
import type { ReactElement } from 'react';
import identity from '../../../identity.json';
import { version } from '../../../package.json';
import { useValue } from '../../shared/data/records';
import { Document } from './document';

function describeLibrary(status?: ContentStatus | null): string {
  const origin = 'The starter library of devotionals, lessons and study notes was written by an AI model';
  if (!status || status.unreviewed === status.pieces) return `${origin} and has not been reviewed by clergy.`;
  if (status.unreviewed === 0)
    return `${origin}. This app's editors have since reviewed or replaced every piece.`;
  const [unreviewed, pieces] = [status.unreviewed, status.pieces].map((count) =>
    count.toLocaleString('en-US'),
  );
  return `${origin}. Of the ${pieces} pieces now published, ${unreviewed} have not been reviewed by clergy or by this app's editors.`;
}

export function About(): ReactElement {
  const sections = [
    [identity.name, `Version ${version}`, `For help, write to ${identity.supportEmail}.`],
    [
      'The library',
      describeLibrary(useValue<ContentStatus>(CONTENT_STATUS_KEY)),
      'The chapter summaries, section headings and explanations of old words were written by an AI model too. Scripture itself is never written by a model: it always comes from the stored text.',
    ],
    [
      'The Bible texts',
      'The King James Version, in its 1769 edition, is in the public domain except in the United Kingdom, where its rights are held by the Crown.',
      'The World English Bible is in the public domain. It is shown here with the King James verse numbers.',
    ],
    [
      'Credits',
      'Set in Literata and Figtree, under the SIL Open Font License. Icons are from Lucide, under the ISC licence.',
    ],
  ];
  return <Document title="About" sections={sections} />;
}
