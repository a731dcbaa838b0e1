import type {Page} from '@playwright/test';

/** Describes each control on show that is under 44 points wide or high. */
export function findSmallTouchTargets(page: Page): Promise<string[]> {
  return page
    .locator(
      'button, input, textarea, [role=tab], [role=radio], [role=checkbox]',
    )
    .filter({visible: true})
    .evaluateAll(controls =>
      controls.flatMap(control => {
        const {width, height} = control.getBoundingClientRect();
        const isSmall = Math.round(Math.min(width, height)) < 44;
        const name = control.ariaLabel ?? control.textContent;
        return isSmall && !control.closest('[aria-hidden=true]')
          ? [`"${name}" is ${width} × ${height}`]
          : [];
      }),
    );
}

/**
 * Describes each text that passes the side of the screen or of its container,
 * and each figure that is truncated or broken across lines. A table that
 * scrolls sideways may extend past the screen.
 */
export function findLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const FIGURE_PATTERN = /[-−(]?\u2060?\$?\d[\d,.]*\d[%xKMBT)]?/g;
    // Icons are private-use characters, and may overhang a margin by design.
    const WORD_PATTERN = /[^\s\p{Private_Use}]+/gu;
    const TOLERANCE = 1;
    const faults = new Set<string>();

    function getLineRects(node: Node, start: number, end: number) {
      const range = document.createRange();
      range.setStart(node, start);
      range.setEnd(node, end);
      return [...range.getClientRects()];
    }

    function isScrollingTable(element: Element) {
      // A horizontal ScrollView lays its content out in a row.
      const {flexDirection, overflowX} = getComputedStyle(element);
      return (
        flexDirection === 'row' &&
        overflowX !== 'visible' &&
        element.scrollWidth > element.clientWidth
      );
    }

    function listContainers(element: Element | null): Element[] {
      if (element === null || isScrollingTable(element)) {
        return [];
      }
      const outerContainers = listContainers(element.parentElement);
      return element.clientWidth > 0
        ? [element, ...outerContainers]
        : outerContainers;
    }

    function inspectText(node: Text) {
      const boxes = listContainers(node.parentElement).map(container =>
        container.getBoundingClientRect(),
      );
      for (const {0: word, index} of node.data.matchAll(WORD_PATTERN)) {
        const overflows = getLineRects(node, index, index + word.length).some(
          ({left, right}) =>
            boxes.some(
              box =>
                left < box.left - TOLERANCE || right > box.right + TOLERANCE,
            ),
        );
        if (overflows) {
          faults.add(`"${node.data}" overflows sideways`);
        }
      }
      for (const {0: figure, index} of node.data.matchAll(FIGURE_PATTERN)) {
        const rects = getLineRects(node, index, index + figure.length);
        if (rects.some(({top}) => top !== rects[0].top)) {
          faults.add(`"${figure}" breaks across lines in "${node.data}"`);
        }
        if (rects.some(({top}) => top >= boxes[0].bottom)) {
          faults.add(`"${figure}" is truncated in "${node.data}"`);
        }
      }
    }

    const walker = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    while (walker.nextNode()) {
      if (
        walker.currentNode.parentElement!.checkVisibility({
          opacityProperty: true,
        })
      ) {
        inspectText(walker.currentNode as Text);
      }
    }
    for (const input of document.querySelectorAll('input')) {
      if (
        input.inputMode !== '' &&
        input.scrollWidth > input.clientWidth + TOLERANCE
      ) {
        faults.add(
          `"${input.value}" is truncated in the field "${input.ariaLabel}"`,
        );
      }
    }
    return [...faults];
  });
}
