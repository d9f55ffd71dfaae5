/** In points of 1/72 in. */
export interface PaperSize {
  readonly widthPt: number;
  readonly heightPt: number;
}

export interface PrintDocument extends PaperSize {
  /** A whole document that loads nothing, and draws its own margins. */
  readonly html: string;
}

export interface Printer {
  /** Prints to a PDF named `fileName`, and opens the share sheet. A dismissal resolves; a failure rejects. */
  readonly sharePdf: (
    fileName: string,
    document: PrintDocument
  ) => Promise<void>;
}
