import { toSearchKey } from './text';

/** Returns the names that contain `typedName`, ignoring case and accents. */
export function filterContainerNames(
  containerNames: string[],
  typedName: string,
): string[] {
  const typedKey = toSearchKey(typedName.trim());
  return containerNames.filter(name => toSearchKey(name).includes(typedKey));
}
