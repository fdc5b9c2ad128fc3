/** A browser's share sheet takes no picture of a view, so there the invite goes as text alone. */
export const PostcardButton = (): null => null;
