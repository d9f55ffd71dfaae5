/** Lines that stay in one string, so that a scan runs in native `indexOf`, not in the interpreter. */
export interface LineTable {
  readonly getLine: (lineIndex: number) => string;
  /** The first `limit` lines that contain `pattern`. A newline matches the start or end of a line. */
  readonly findLines: (pattern: string, limit: number) => number[];
}

export function createLineTable(lines: string): LineTable {
  const text = `\n${lines}\n`;
  // The offset of the newline before each line, and of the final one.
  const lineOffsets: number[] = [];
  let newlineOffset = 0;
  while (newlineOffset >= 0) {
    lineOffsets.push(newlineOffset);
    newlineOffset = text.indexOf('\n', newlineOffset + 1);
  }

  return {
    getLine: (lineIndex) =>
      text.slice(lineOffsets[lineIndex]! + 1, lineOffsets[lineIndex + 1]),

    findLines(pattern, limit) {
      const lineIndexes: number[] = [];
      let offset = text.indexOf(pattern);
      while (offset >= 0) {
        const lineIndex = findLineIndex(lineOffsets, offset);
        lineIndexes.push(lineIndex);
        if (lineIndexes.length === limit) break;
        offset = text.indexOf(pattern, lineOffsets[lineIndex + 1]);
      }
      return lineIndexes;
    },
  };
}

/** Binary search for the last line that starts at or before `offset`. */
function findLineIndex(lineOffsets: readonly number[], offset: number): number {
  let low = 0;
  let high = lineOffsets.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (lineOffsets[middle]! <= offset) low = middle;
    else high = middle - 1;
  }
  return low;
}
