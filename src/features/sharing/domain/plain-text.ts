/** Replaces control characters by spaces, and removes the unpaired surrogates and noncharacters that XML and UTF-8 reject. */
export function removeNonTextCharacters(text: string): string {
  return text
    .replace(/[\u0000-\u001f\u007f-\u009f]/g, ' ')
    .replace(
      /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff\ufffe\uffff]/g,
      '$1'
    );
}
