import permissions from '@/plugins/permissions.json';

export const APPLICATION_ID = 'app.askance';

/** androidx.core declares this signature permission, which grants nothing outside the app. */
const OWN_RECEIVER_PERMISSION = `${APPLICATION_ID}.DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION`;

/** Returns the requested permissions in the output of `aapt2 dump permissions`. */
export function parsePermissionDump(dump: string): string[] {
  const packageName = /^package: (\S+)/m.exec(dump)?.[1];
  if (packageName !== APPLICATION_ID) {
    throw new Error(`expected package ${APPLICATION_ID}, but aapt2 reported ${packageName}`);
  }
  return [...dump.matchAll(/^uses-permission[\w-]*: name='([^']+)'/gm)].map(([, name]) => name);
}

/** Returns one message for each difference between `requested` and a release's permissions. */
export function findPermissionProblems(requested: string[]): string[] {
  const { allowed } = permissions;
  const unexpected = [...new Set(requested)].filter(
    (name) => !allowed.includes(name) && name !== OWN_RECEIVER_PERMISSION,
  );
  const missing = allowed.filter((name) => !requested.includes(name));
  return [
    ...unexpected.map((name) => `unexpected permission: ${name}`),
    ...missing.map((name) => `missing permission: ${name}`),
  ];
}
