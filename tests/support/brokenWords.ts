import type { Page } from '@playwright/test';

/** Returns the words and numbers that a line break splits, because their container is too narrow. */
export const findBrokenWords = (page: Page) =>
  page.evaluate(() => {
    const brokenWords: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const textNode = walker.currentNode;
      for (const match of textNode.textContent.matchAll(/[\p{L}\d]+/gu)) {
        const range = new Range();
        range.setStart(textNode, match.index);
        range.setEnd(textNode, match.index + match[0].length);
        const rects = [...range.getClientRects()].filter(({ width }) => width > 0);
        if (rects.some(({ top }) => top !== rects[0].top)) brokenWords.push(match[0]);
      }
    }
    return brokenWords;
  });
