/** An unsaved item or edit that must survive the process being killed. */
export type ItemDraft = {
  /** The id of the item that saving the draft creates or updates. */
  id: string;
  source: 'editor' | 'quick_add';
  /** The space that offers a Quick Add draft again. Null for the editor. */
  spaceId: string | null;
  /** A photo file that this draft owns and no item references. */
  photoPath: string | null;
  /** The editor's serialized form state. Null for Quick Add. */
  formJson: string | null;
};
