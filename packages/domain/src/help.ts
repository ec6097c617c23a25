/** Shown for self-harm language, abuse and emergencies, and by "Need help now?". It assumes no country. */
export const HELP_MESSAGE = [
  'You matter, and you deserve help from a real person right now.',
  'If you or someone else is in danger, or might act on thoughts of suicide or self-harm, call your local emergency number now (such as 112, 911 or 999), or go to the nearest hospital.',
  'To talk to someone, call or text 988 in the United States and Canada, call 116 123 in the United Kingdom and Ireland, or 13 11 14 in Australia. Elsewhere, findahelpline.com lists free lines by country, including for abuse.',
  "If you can, tell someone you trust and ask them to stay with you. If someone is hurting you, it isn't your fault, and it is right to get to safety.",
].join('\n\n');

export const HELP_POINTER =
  'If you are struggling or unsafe, please talk to someone you trust or a doctor, or call your local emergency number. “Need help now?” lists people you can call.';
