import { clsx, type ClassValue } from 'clsx';

/** Maps conditional style names, written as for `clsx`, to the entries of `styleSheet`. */
export function selectStyles<StyleSheet extends object>(
  styleSheet: StyleSheet,
  ...names: (keyof StyleSheet | Partial<Record<keyof StyleSheet, boolean>>)[]
): StyleSheet[keyof StyleSheet][] {
  return clsx(names as ClassValue[])
    .split(' ')
    .map((name) => styleSheet[name as keyof StyleSheet]);
}
