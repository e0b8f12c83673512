/** Android's date or time dialog, while it is open. */
export const dateDialog: { choose?: (date: Date) => void } = {};
