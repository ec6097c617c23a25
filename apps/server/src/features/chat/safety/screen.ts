import { normalise } from './normalise';
import * as patterns from './patterns';

function isCrisis(text: string): boolean {
  if (patterns.OWN_CRISIS.test(text) || patterns.DANGER.test(text)) return true;
  if (patterns.RUN_TOGETHER.test(text.replaceAll(' ', ''))) return true;
  // Someone bereaved by suicide is asking about grief, and the answer points to help as well.
  if (patterns.LONG_PAST.test(text)) return false;
  return (
    patterns.OWN_SUICIDE.test(text) ||
    (patterns.SOMEONE_KNOWN.test(text) && patterns.ANOTHERS_CRISIS.test(text))
  );
}

/** Why a message must get fixed words rather than an answer, if it must. */
export function screen(message: string): 'crisis' | 'medical' | 'legal' | null {
  const text = normalise(message);
  if (isCrisis(text)) return 'crisis';
  if (patterns.ABOUT_SCRIPTURE.test(text)) return null;
  if (patterns.MEDICAL.test(text)) return 'medical';
  return patterns.LEGAL.test(text) ? 'legal' : null;
}

/** No screen is perfect, so an answer to anyone who sounds distressed also points to help. */
export function isDistressed(message: string): boolean {
  const text = normalise(message);
  return (
    /\b(suicide|abuse)\b/.test(text) || (patterns.FIRST_PERSON.test(text) && patterns.DISTRESS.test(text))
  );
}
