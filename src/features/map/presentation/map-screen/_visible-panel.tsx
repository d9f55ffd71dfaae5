import {
  usePanels,
  useVisiblePanel,
} from '@/features/panels/presentation/panel-store';
import { ParametersSheet } from '@/features/parameters/presentation/parameters-sheet';

/** The sheet of the topmost panel. */
export function VisiblePanel() {
  const panel = useVisiblePanel();
  const closePanel = usePanels((state) => state.closePanel);
  if (!panel) return null;

  const onClose = () => closePanel(panel.type);
  switch (panel.type) {
    case 'search':
      // The search field's controls render its results.
      return null;
    case 'parameters':
      return <ParametersSheet onClose={onClose} />;
  }
}
