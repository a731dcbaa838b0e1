const SHEET_DISMISSAL_MS = 150;

/**
 * Defers `presentNext` until a closing sheet has left the screen. iOS presents
 * the next sheet from the topmost one, which then cannot close.
 */
export function runAfterSheetCloses(presentNext: () => void): void {
  setTimeout(presentNext, SHEET_DISMISSAL_MS);
}
