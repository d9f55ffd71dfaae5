import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/core/services/services-context';
import { usePanels } from '@/features/panels/presentation/panel-store';

import { useImport } from './import-store';

/** Shows the import sheet, on the map screen, for each file that another app opens with this one. */
export function useOpenedFiles(): void {
  const { files } = useServices();
  const openPanel = usePanels((state) => state.openPanel);
  const readFile = useImport((state) => state.readFile);
  useEffect(
    () =>
      files.subscribeToOpenedFiles((file) => {
        if (router.canDismiss()) router.dismissAll();
        openPanel({ type: 'import' });
        void readFile(file);
      }),
    [files, openPanel, readFile]
  );
}
