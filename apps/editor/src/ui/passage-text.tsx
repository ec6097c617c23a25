import { Fragment, type ReactElement } from 'react';
import type { TypedPassage } from '../server/contract';
import { count } from './wording';

export function PassageText({ passage }: { passage: TypedPassage }): ReactElement {
  return (
    <p className="prose">
      {passage.verses.map(({ verse, text }, index) => (
        <Fragment key={index}>
          <sup>{verse}</sup>
          {text.split(/\b(LORD)\b/).map((words, part) =>
            words === 'LORD' ? (
              <span key={part} className="divine-name">
                Lord
              </span>
            ) : (
              words
            ),
          )}{' '}
        </Fragment>
      ))}
      {passage.moreVerses > 0 && (
        <span className="caption">and {count(passage.moreVerses, 'more verse')}</span>
      )}
    </p>
  );
}
