import { useEffect, useRef, useState } from 'react';

import { createTimeSlicer, type TimeSlicer } from '@/core/helpers/time-slicer';
import type { PrintDocument } from '@/core/services/printer';
import { useServices } from '@/core/services/services-context';
import { showToast } from '@/core/toasts/toast-host';

import { createFileName } from '../domain/file-name';

/** By extension. */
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
  // Every mail and chat app accepts a name that ends in ".json".
  'ridgelink.json': {
    mimeType: 'application/json',
    typeIdentifier: 'public.json',
  },
};

/** What is handed to the system's share sheet. A `name` has no extension. */
type Export =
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

/** Gives null when there is nothing to share, after it has told the user why. */
export type CreateExport = (
  slicer: TimeSlicer
) => Export | Promise<Export | null>;

export type Exporter = ReturnType<typeof useExporter>;

/** Builds and shares one export at a time, and abandons it on unmount. `busyId` is the `id` of the one in progress. */
export function useExporter() {
  const { sharing, printer } = useServices();
  const [busyId, setBusyId] = useState<string | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function shareExport(item: Export): Promise<void> {
    if (item.type === 'text') return sharing.shareText(item.text);
    const name = createFileName(item.name, item.type);
    if (item.type === 'pdf') return printer.sharePdf(name, item.document);
    const { content } = item;
    return sharing.shareFile({ ...FILE_TYPES[item.type], name, content });
  }

  async function runExport(id: string, createExport: CreateExport) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setBusyId(id);
    let item: Export | null = null;
    try {
      item = await createExport(createTimeSlicer(signal));
      if (item) await shareExport(item);
    } catch {
      const key = item?.type === 'pdf' ? 'sharePdfFailed' : 'shareFailed';
      if (item || !signal.aborted)
        showToast({ tone: 'error', message: { key } });
    }
    controllerRef.current = null;
    setBusyId(null);
  }

  return { busyId, runExport };
}
