const LABEL_LENGTH = 3;

function takeCharacters(text: string, count: number): string {
  return [...text].slice(0, count).join('');
}

/** "Mes" for Mestas, "LaV" for La Veta, and "S12" for Site 12. */
function abbreviateName(name: string): string {
  const number = /\d{1,2}$/.exec(name)?.[0];
  return number && name.length > LABEL_LENGTH
    ? takeCharacters(name, 1) + number
    : takeCharacters(name.replace(/\s/g, ''), LABEL_LENGTH);
}

/** A short label for each name, or null when two would be equal. */
export function abbreviateNames(names: readonly string[]): string[] | null {
  const labels = names.map(abbreviateName);
  const distinctLabels = new Set(labels.map((label) => label.toLowerCase()));
  return distinctLabels.size === names.length ? labels : null;
}
