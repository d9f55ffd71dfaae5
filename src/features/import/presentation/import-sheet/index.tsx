import { useImport } from '../import-store';
import { ItemsPreview } from './_items-preview';
import { ProjectFilePreview } from './_project-file-preview';
import { ReadingSheet } from './_reading-sheet';
import { SourceChooser } from './_source-chooser';

/** Reads a file or pasted text, and shows what it holds before anything changes. */
export function ImportSheet({ onClose }: { readonly onClose: () => void }) {
  const step = useImport((state) => state.step);
  switch (step.status) {
    case 'choosing':
      return <SourceChooser failure={step.failure} onClose={onClose} />;
    case 'reading':
      return <ReadingSheet origin={step.origin} onClose={onClose} />;
    case 'items':
      return <ItemsPreview step={step} onClose={onClose} />;
    case 'projectFile':
      return <ProjectFilePreview file={step.file} onClose={onClose} />;
  }
}
