import type { Printer } from '@/core/services/printer';

const FRAME_ID = 'print-frame';

/** Opens the browser's print dialog, which can save a PDF. The frame stays until the next document replaces it. */
export const browserPrinter: Printer = {
  async sharePdf(fileName, { html }) {
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: FRAME_ID,
      title: fileName,
      srcdoc: html,
      hidden: true,
    });
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
