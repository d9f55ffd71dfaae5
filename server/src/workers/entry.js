import { register } from 'tsx/esm/api';

// On Node 20 a worker thread does not inherit the TypeScript loader.
register();

const tasks = await import('./tasks.ts');

export default function runTask({ name, input }) {
  return tasks[name](input);
}
