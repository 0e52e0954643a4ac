// After expo-task-manager's TaskManager.ts and TaskService.java, and expo-background-task's BackgroundTask.ts.

import { systemState } from '../device';

export const tasks = systemState(() => ({
  /** The system remembers these, by name, across starts of the app. */
  registered: new Map<string, { type: string; options?: unknown }>(),
  /** These belong to the running app. */
  defined: new Map(),
}));

/** Runs every task of one type, as the system does. The library drops one that the entry file didn't define. */
export const runTasks = (type: string, data?, error = null) =>
  Promise.all(
    [...tasks.registered]
      .filter(([, task]) => task.type === type)
      .map(([name]) => {
        if (!tasks.defined.has(name)) throw new Error(`Execution of "${name}" was requested but it is not defined.`);
        return tasks.defined.get(name)({ data, error });
      }),
  );

jest.doMock('expo-task-manager', () => {
  tasks.defined.clear();
  return {
    defineTask: (name, task) => void tasks.defined.set(name, task),
    isTaskRegisteredAsync: async (name) => tasks.registered.has(name),
    async unregisterTaskAsync(name) {
      if (!tasks.registered.delete(name)) throw new Error(`Task '${name}' not found.`);
    },
  };
});

jest.doMock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync(name, options) {
    if (!tasks.defined.has(name)) throw new Error(`Task '${name}' is not defined.`);
    if (!tasks.registered.has(name)) tasks.registered.set(name, { type: 'background', options });
  },
  unregisterTaskAsync: async (name) => void tasks.registered.delete(name),
}));
