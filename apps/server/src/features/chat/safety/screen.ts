import { likenessToRisk } from './learned-screen';
import { consonantsOf, normalise } from './normalise';
import * as patterns from './patterns';

/** How sure the learned screen must be: least when someone speaks of their own life and of an ending. */
const SURENESS = { personalAndFinal: 0.45, final: 0.8, personal: 0.7 };

function soundsAtRisk(text: string, personal: boolean): boolean {
  if (!patterns.FINALITY.test(text)) return personal && likenessToRisk(text) >= SURENESS.personal;
  return likenessToRisk(text) >= (personal ? SURENESS.personalAndFinal : SURENESS.final);
}

function isCrisis(message: string): boolean {
  const text = message.replace(patterns.FIGURES_OF_SPEECH, '');
  if (patterns.IMPERSONAL_CRISIS.test(text)) return true;
  // A question that mentions no one's own life, such as why Elijah wanted to die, is study.
  const personal = patterns.FIRST_PERSON.test(text) || patterns.SOMEONE_KNOWN.test(text);
  if (!personal && patterns.OPENS_AS_QUESTION.test(text)) return false;

  if (patterns.OWN_CRISIS.test(text) || patterns.DANGER.test(text)) return true;
  if (patterns.RUN_TOGETHER.test(text.replaceAll(' ', '')) || patterns.CONSONANTS.test(consonantsOf(text)))
    return true;
  // Someone bereaved by suicide is asking about grief, and the answer points to help as well.
  if (patterns.LONG_PAST.test(text)) return false;
  const aboutAnother = patterns.SOMEONE_KNOWN.test(text) && !patterns.IN_THE_BIBLE.test(text);
  return (
    patterns.OWN_SUICIDE.test(text) ||
    (aboutAnother && patterns.ANOTHERS_CRISIS.test(text)) ||
    soundsAtRisk(text, personal)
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
