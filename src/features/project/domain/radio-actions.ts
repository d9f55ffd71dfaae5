import { isSameName } from './names';
import { copyRadio, type Radio } from './radio';
import type { WorkspaceAction } from './workspace-actions';

export function removeRadio(name: string): WorkspaceAction {
  return (workspace) => ({
    ...workspace,
    radios: workspace.radios.filter((radio) => !isSameName(radio.name, name)),
  });
}

export function addRadio(name: string, radio: Radio): WorkspaceAction {
  return (workspace) => ({
    ...workspace,
    radios: [{ name, ...copyRadio(radio) }, ...workspace.radios],
  });
}
