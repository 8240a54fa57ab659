/** Offsets are rounded to device pixels. */
const OFFSET_TOLERANCE = 2;
/** A row with less than this height on screen has scrolled past. */
const MIN_VISIBLE_HEIGHT = 24;

export interface ScrollMetrics {
  offset: number;
  contentHeight: number;
  viewportHeight: number;
  /** Whether a layout change has been reported and `requestRestore` has not yet followed it. */
  isRestorePending: boolean;
}

export interface UserScroll {
  /** The row at the top of the viewport. */
  rowIndex: number;
  /** Whether the scroll went down and the last row's bottom is on screen. */
  hasReachedEnd: boolean;
}

interface PendingScroll {
  startOffset: number;
  targetOffset: number;
}

const isNear = (first: number, second: number): boolean => Math.abs(first - second) <= OFFSET_TOLERANCE;

const includesOffset = ({ startOffset, targetOffset }: PendingScroll, offset: number): boolean =>
  offset >= Math.min(startOffset, targetOffset) - OFFSET_TOLERANCE &&
  offset <= Math.max(startOffset, targetOffset) + OFFSET_TOLERANCE;

/**
 * Follows a scroll view that holds a heading and then rows, and keeps one row in place across layout changes.
 *
 * A screen reader, a keyboard and a wheel scroll without drag events, so the user's scrolls are found by
 * elimination: they are the ones that neither a requested scroll nor a layout change explains.
 */
export class ScrollTracker {
  private headingHeight = 0;
  private readonly rowHeights: number[] = [];
  private contentHeight = 0;
  private viewportHeight = 0;
  private offset = 0;
  private pendingScrolls: PendingScroll[] = [];
  /** The point to keep at the top: a fraction of a row's height. Null is the start of the content. */
  private anchor: { rowIndex: number; fraction: number } | null;
  private anchorOffset = 0;

  constructor(
    private readonly rowCount: number,
    initialRowIndex: number,
  ) {
    this.anchor = initialRowIndex > 0 ? { rowIndex: initialRowIndex, fraction: 0 } : null;
  }

  setHeadingHeight(height: number): void {
    this.headingHeight = height;
  }

  setRowHeight(rowIndex: number, height: number): void {
    this.rowHeights[rowIndex] = height;
  }

  setContentHeight(height: number): void {
    this.contentHeight = height;
  }

  setViewportHeight(height: number): void {
    this.viewportHeight = height;
  }

  /** Whether everything above the anchor is measured. */
  get canRestore(): boolean {
    return this.contentHeight > 0 && this.viewportHeight > 0 && !Number.isNaN(this.getAnchorOffset());
  }

  /** From 0 at the start to 1 when the last row's bottom is on screen. */
  get progress(): number {
    const endOffset = Math.max(1, this.getRowTop(this.rowCount) - this.viewportHeight);
    return Math.min(1, Math.max(0, this.offset / endOffset)) || 0;
  }

  /** Returns the offset to jump to after a layout change, or null when the anchor has not moved. */
  requestRestore(): number | null {
    if (!this.canRestore) return null;
    const targetOffset = Math.min(this.getAnchorOffset(), this.maxOffset);
    if (isNear(targetOffset, this.anchorOffset)) return null;
    this.anchorOffset = targetOffset;
    this.pendingScrolls.push({ startOffset: targetOffset, targetOffset });
    return targetOffset;
  }

  /** Returns the offset to animate to so that a row clears the viewport's covered bottom, or null if it does. */
  requestReveal(rowIndex: number, coveredHeight: number): number | null {
    const clearOffset = this.getRowTop(rowIndex + 1) + coveredHeight - this.viewportHeight;
    const targetOffset = Math.min(clearOffset, this.getRowTop(rowIndex), this.maxOffset);
    if (Number.isNaN(targetOffset) || targetOffset <= this.anchorOffset + OFFSET_TOLERANCE) return null;
    this.pendingScrolls.push({ startOffset: this.offset, targetOffset });
    this.moveAnchor(targetOffset);
    return targetOffset;
  }

  /** A drag interrupts every requested scroll. */
  handleDragStart(): void {
    this.pendingScrolls = [];
  }

  /** Returns null unless the user caused the scroll. */
  handleScroll({
    offset,
    contentHeight,
    viewportHeight,
    isRestorePending,
  }: ScrollMetrics): UserScroll | null {
    const previousOffset = this.offset;
    this.offset = offset;
    if (this.consumePendingScroll(offset) || offset === previousOffset) return null;

    const isResizing =
      !isNear(contentHeight, this.contentHeight) || !isNear(viewportHeight, this.viewportHeight);
    const isClamped = previousOffset > this.maxOffset && isNear(offset, this.maxOffset);
    if (isResizing || isRestorePending || isClamped) return null;

    this.pendingScrolls = [];
    this.moveAnchor(offset);
    const isDownward = offset > Math.max(previousOffset, 0);
    return {
      rowIndex: this.findRowIndex(offset + MIN_VISIBLE_HEIGHT),
      hasReachedEnd: isDownward && offset + viewportHeight >= this.getRowTop(this.rowCount),
    };
  }

  private get maxOffset(): number {
    return Math.max(0, this.contentHeight - this.viewportHeight);
  }

  private consumePendingScroll(offset: number): boolean {
    const index = this.pendingScrolls.findIndex((scroll) => includesOffset(scroll, offset));
    if (index === -1) return false;
    // An animation slows down through its last pixels, so the request stays until the user scrolls elsewhere.
    const { startOffset, targetOffset } = this.pendingScrolls[index]!;
    const remainder = {
      startOffset: isNear(offset, targetOffset) ? targetOffset : startOffset,
      targetOffset,
    };
    this.pendingScrolls.splice(0, index + 1, remainder);
    return true;
  }

  /** NaN while the heading or an earlier row is not measured. */
  private getRowTop(rowIndex: number): number {
    let top = this.headingHeight || NaN;
    for (let index = 0; index < rowIndex; index += 1) top += this.rowHeights[index] ?? NaN;
    return top;
  }

  private getAnchorOffset(): number {
    if (!this.anchor) return 0;
    const { rowIndex, fraction } = this.anchor;
    return this.getRowTop(rowIndex) + fraction * (this.rowHeights[rowIndex] ?? NaN);
  }

  private findRowIndex(offset: number): number {
    let bottom = this.headingHeight;
    const index = this.rowHeights.findIndex((height) => (bottom += height) > offset);
    return index === -1 ? Math.max(0, this.rowHeights.length - 1) : index;
  }

  private moveAnchor(offset: number): void {
    const rowIndex = this.findRowIndex(offset);
    const fraction = (offset - this.getRowTop(rowIndex)) / (this.rowHeights[rowIndex] ?? NaN);
    this.anchor = fraction >= 0 ? { rowIndex, fraction } : null;
    this.anchorOffset = Math.min(this.getAnchorOffset(), this.maxOffset);
  }
}
