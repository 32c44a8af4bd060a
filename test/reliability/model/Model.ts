// The files in this directory restate the product's rules, and import nothing from the app.

export const STATUSES = ['stored', 'to_organize', 'keepsake', 'organized'];

type ModelSpace = { id: string; name: string };

export type ModelItem = {
  id: string;
  spaceId: string;
  name: string;
  /** The content of the photo file, whose name is random. */
  photoText: string | null;
  purchaseDate: string | null;
  memo: string;
  status: string;
  containerName: string;
  quantity: number;
  unitPrice: number | null;
  disposalMethod: string | null;
  lastUsedAt: string | null;
  lastReviewedAt: string | null;
  organizedAt: string | null;
  createdAt: string;
  /** Latest first. */
  history: { fromStatus: string | null; toStatus: string; changedAt: string }[];
};

export type ModelDraft = {
  id: string;
  source: 'editor' | 'quick_add';
  spaceId: string | null;
  photoText: string | null;
};

/** What a backup holds. */
type ModelData = {
  spaces: ModelSpace[];
  items: ModelItem[];
  clearedDisposals: { month: string; disposalMethod: string }[];
  settings: {
    reviewIntervalDays: number;
    unusedThresholdDays: number;
    [name: string]: unknown;
  };
};

export type Model = ModelData & {
  now: string;
  timeZone: string;
  idCount: number;
  drafts: ModelDraft[];
  /** The `items` that Undo reinstates. */
  undoItems: ModelItem[] | null;
  backup: { bytes: Uint8Array; data: ModelData } | null;
  listOptions: {
    searchText: string;
    status: string | null;
    sort: string;
    isGroupedByStatus: boolean;
  };
};

export function createModel(now: string, timeZone: string): Model {
  return {
    now,
    timeZone,
    idCount: 0,
    spaces: [],
    items: [],
    clearedDisposals: [],
    settings: {
      theme: 'system',
      remindersEnabled: false,
      reminderTime: '20:00',
      reviewIntervalDays: 90,
      unusedThresholdDays: 180,
      lastNotifiedAt: null,
      lastBackupAt: null,
    },
    drafts: [],
    undoItems: null,
    backup: null,
    listOptions: {
      searchText: '',
      status: null,
      sort: 'newest',
      isGroupedByStatus: false,
    },
  };
}

export function createModelId(model: Model) {
  model.idCount += 1;
  return `00000000-0000-7000-8000-${String(model.idCount).padStart(12, '0')}`;
}

export function cloneValue<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

export function findSpaceByName({ spaces }: Model, name: string) {
  return spaces.find(space => space.name.toLowerCase() === name.toLowerCase());
}
