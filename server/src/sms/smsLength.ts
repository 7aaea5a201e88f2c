/** The gateway settings that we ship split a text this far, and silently lose the rest. */
export const MOST_SMS_PARTS = 4;

// A regular expression, because this runs for every text of a burst. A test holds it against
// sms-segments-calculator, which is far too slow for that.
const GSM_ALPHABET = /^[\n\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/;
const GSM_DOUBLE_WIDTH = /[\^{}\\[\]~|€]/;

export const isGsm = (text: string): boolean => GSM_ALPHABET.test(text);

export const countSmsParts = (text: string): number => {
  const gsm = isGsm(text);
  const [alone, whenSplit] = gsm ? [160, 153] : [70, 67];
  if (text.length <= alone && !GSM_DOUBLE_WIDTH.test(text)) return 1;
  let total = 0;
  let parts = 1;
  let inPart = 0;
  for (const character of text) {
    const width = gsm && GSM_DOUBLE_WIDTH.test(character) ? 2 : character.length;
    total += width;
    inPart += width;
    if (inPart > whenSplit) {
      parts += 1;
      inPart = width;
    }
  }
  return total <= alone ? 1 : parts;
};
