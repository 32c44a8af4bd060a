import type { Space } from '../space';
import { foldCase } from '../text';

function toNameKey(name: string): string {
  return foldCase(name).replace(/\s+/g, ' ');
}

/** Maps every spelling of a space's name to one name, and records the names that are new. */
export class SpaceNameIndex {
  readonly newNames: string[] = [];
  private readonly namesById: Map<string, string>;
  private readonly namesByKey: Map<string, string>;
  private readonly exactNames: Set<string>;

  constructor(spaces: Space[]) {
    this.namesById = new Map(spaces.map(({ id, name }) => [id, name]));
    this.namesByKey = new Map(
      spaces.map(({ name }) => [toNameKey(name), name]),
    );
    this.exactNames = new Set(spaces.map(({ name }) => name));
  }

  getName(spaceId: string): string {
    return this.namesById.get(spaceId) ?? '';
  }

  resolveName(name: string): string {
    const knownName = this.exactNames.has(name)
      ? name
      : this.namesByKey.get(toNameKey(name));
    if (knownName !== undefined) {
      return knownName;
    }
    this.namesByKey.set(toNameKey(name), name);
    this.exactNames.add(name);
    this.newNames.push(name);
    return name;
  }
}
