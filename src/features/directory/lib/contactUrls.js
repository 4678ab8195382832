// Digits with the separators that people put inside one number. A spaced slash, a comma or a word
// such as "ext" ends it.
const PHONE_NUMBER_PATTERN = /\+?\s?\(?\d(?:[\d\s().\u2010-\u2015-]|\/(?=\d))*/;
// In "+44 (0)7700", the zero is dialled only without the country code.
const TRUNK_PREFIX_PATTERN = /^(\+.*)\(0\)/;

/** Returns the first number in `text` as a phone dials it, or "" if there is none. */
export const getDialableNumber = (text) => {
  const [number = ""] = PHONE_NUMBER_PATTERN.exec(text) ?? [];
  return number.replace(TRUNK_PREFIX_PATTERN, "$1").replace(/[^\d+]/g, "");
};

/** An action whose value is missing has the URL "". */
export const getContactUrls = ({ mobile, email }) => {
  const number = getDialableNumber(mobile);
  return {
    call: number && `tel:${number}`,
    text: number && `sms:${number}`,
    email: email && `mailto:${encodeURI(email)}`,
  };
};
