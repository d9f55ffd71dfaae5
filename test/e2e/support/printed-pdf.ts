import type { Page } from '@playwright/test';

import { pressButton } from './planner';

/** Presses "PDF report", and opens the document that the preview's printer received in a new page. */
export async function openPrintedDocument(page: Page): Promise<Page> {
  await pressButton(page, 'PDF report');
  const html = await page.locator('#print-frame').getAttribute('srcdoc');
  const documentPage = await page.context().newPage();
  await documentPage.setContent(html!);
  return documentPage;
}

/** Prints with Chromium, which is also Android's printer. */
export async function countPdfPages(documentPage: Page): Promise<number> {
  const pdf = await documentPage.pdf({ preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length ?? 0;
}
