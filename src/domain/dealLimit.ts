export const FREE_DEAL_LIMIT = 3;

/** Returns how many more deals can be saved: `Infinity` with Pro. */
export function countFreeSlots(dealCount: number, isPro: boolean): number {
  return isPro ? Infinity : Math.max(0, FREE_DEAL_LIMIT - dealCount);
}

/** False only above the free limit, which follows the loss of Pro. */
export function canSaveEdit(dealCount: number, isPro: boolean): boolean {
  return isPro || dealCount <= FREE_DEAL_LIMIT;
}
