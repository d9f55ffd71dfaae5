const MAX_QUOTED_LENGTH = 40;

/** One line in composed form, without control characters or terminal colour codes. */
export function cleanText(text: string): string {
  return text
    .replace(/\u001B\[[\d;]*m/g, '')
    .replace(/[\s\u0000-\u001F\u007F-\u009F]+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Shortens text from a file for a message that quotes it. */
export function abbreviateText(text: string): string {
  const characters = Array.from(
    cleanText(text.slice(0, 4 * MAX_QUOTED_LENGTH))
  );
  return characters.length > MAX_QUOTED_LENGTH
    ? `${characters.slice(0, MAX_QUOTED_LENGTH).join('')}…`
    : characters.join('');
}
