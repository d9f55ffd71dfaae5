import { createContext } from 'react';

/** What holds a text field. `openingDialog` is a dialog whose window cannot take the focus yet. */
export const FieldContainerContext = createContext<
  'page' | 'sheet' | 'openingDialog' | 'dialog'
>('page');
