import { readdirSync } from 'node:fs';
import path from 'node:path';

const COMPONENT_DIRECTORY = path.join(__dirname, '../src/components');
// Omits tests and platform variants. The resolver selects the variant of a path without an extension.
const COMPONENT_FILE_PATTERN = /^[^.]+\.tsx$/;

/** Spies on every exported component. Call it before the first render, because a spy is a new component type. */
export function createRenderRecorder() {
  const spies = new Map<string, jest.SpyInstance>();
  const filePaths = readdirSync(COMPONENT_DIRECTORY, { recursive: true, encoding: 'utf8' });
  for (const filePath of filePaths.filter((candidatePath) => COMPONENT_FILE_PATTERN.test(candidatePath))) {
    const moduleExports = jest.requireActual(path.join(COMPONENT_DIRECTORY, filePath.replace('.tsx', '')));
    for (const [name, value] of Object.entries(moduleExports)) {
      if (typeof value === 'function' && /^[A-Z]/.test(name)) spies.set(name, jest.spyOn(moduleExports, name));
    }
  }

  /** Returns the sorted names of the components that rendered during `action`. */
  return async function recordRenders(action: () => Promise<unknown>) {
    spies.forEach((spy) => spy.mockClear());
    await action();
    return [...spies.keys()].filter((name) => spies.get(name)!.mock.calls.length > 0).sort();
  };
}
