import { useRef, useState } from 'react';

import type { PrintDocument } from '@/core/services/printer';
import { useServices } from '@/core/services/services-context';
import { showToast } from '@/core/toasts/toast-host';

import { createFileName } from '../domain/file-name';

const FILE_TYPES = {
  kml: {
    mimeType: 'application/vnd.google-earth.kml+xml',
    typeIdentifier: 'com.google.earth.kml',
  },
  csv: {
    mimeType: 'text/csv',
    typeIdentifier: 'public.comma-separated-values-text',
  },
  gpx: {
    mimeType: 'application/gpx+xml',
    typeIdentifier: 'com.topografix.gpx',
  },
};

/** What is handed to the system's share sheet. A `name` has no extension. */
export type Export =
  | { readonly type: 'text'; readonly text: string }
  | {
      readonly type: 'pdf';
      readonly name: string;
      readonly document: PrintDocument;
    }
  | {
      readonly type: keyof typeof FILE_TYPES;
      readonly name: string;
      readonly content: string;
    };

/** Builds and shares one export at a time. `busyId` is the `id` of the one in progress. */
export function useExporter() {
  const { sharing, printer } = useServices();
  const [busyId, setBusyId] = useState<string | null>(null);
  const isBusyRef = useRef(false);

  function shareExport(item: Export): Promise<void> {
    if (item.type === 'text') return sharing.shareText(item.text);
    const name = createFileName(item.name, item.type);
    if (item.type === 'pdf') return printer.sharePdf(name, item.document);
    const { content } = item;
    return sharing.shareFile({ ...FILE_TYPES[item.type], name, content });
  }

  async function runExport(id: string, createExport: () => Export) {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setBusyId(id);
    // Lets the indicator appear before a large project blocks the thread.
    await new Promise((resolve) => setTimeout(resolve, 0));
    let item: Export | undefined;
    try {
      item = createExport();
      await shareExport(item);
    } catch {
      const key = item?.type === 'pdf' ? 'sharePdfFailed' : 'shareFailed';
      showToast({ tone: 'error', message: { key } });
    }
    isBusyRef.current = false;
    setBusyId(null);
  }

  return { busyId, runExport };
}
