import type { ShowToast } from '../toasts/toast';
import type { StoredDocument } from './stored-document';

/** Saves the value that `getValue` returns, and reports a failed write with a Retry. */
export function saveDocument<Value>(
  document: StoredDocument<Value>,
  getValue: () => Value,
  showToast: ShowToast
): void {
  const result = document.saveValue(getValue());
  if (result.isOk()) return;
  const retrySave = () => saveDocument(document, getValue, showToast);
  showToast({
    tone: 'error',
    message: result.error,
    action:
      document.problem === 'newer'
        ? undefined
        : { labelKey: 'retry', run: retrySave },
  });
}
