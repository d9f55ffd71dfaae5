import { useEffect } from 'react';

import { useLink } from '@/features/link/presentation/link-store';

/** Keeps the sheets below it in the stack hidden until the link closes. The map screen renders the link sheet. */
export function LinkPanel({ onClose }: { readonly onClose: () => void }) {
  const isLinkOpen = useLink((state) => state.selection !== null);
  useEffect(() => {
    if (!isLinkOpen) onClose();
  }, [isLinkOpen, onClose]);
  return null;
}
