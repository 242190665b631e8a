/** Runs in the page. Describes each clipped text, word broken across lines and touch target under 44 pt. */
export function findLayoutFaults(): string[] {
  const MIN_TARGET_SIZE = 44;
  const faults: string[] = [];
  const isRendered = (element: HTMLElement) => element.checkVisibility() && !element.closest('dialog');
  const queryElements = (selector: string) => [...document.querySelectorAll<HTMLElement>(selector)].filter(isRendered);

  function findBrokenWords(node: Node): string[] {
    // Chinese, Japanese and Korean lines may break between any two characters.
    const words = node.textContent?.matchAll(
      /[\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Arabic}\p{Script=Devanagari}]+/gu,
    );
    return [...(words ?? [])]
      .filter((word) => {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const [firstRect, ...otherRects] = range.getClientRects();
        return otherRects.some((rect) => rect.top - firstRect.top > firstRect.height / 2);
      })
      .map(([word]) => word);
  }

  for (const text of queryElements('[dir="auto"]')) {
    if (text.scrollWidth > text.clientWidth + 1) faults.push(`Truncated: ${text.textContent}`);
    if (text.scrollHeight > text.clientHeight * 1.3) faults.push(`Clipped: ${text.textContent}`);
    const textNodes = [...text.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE);
    for (const word of textNodes.flatMap(findBrokenWords)) faults.push(`Broken word: ${word}`);
  }

  const targetSelector = ['button', 'checkbox', 'menuitem', 'radio', 'switch', 'tab'].map((role) => `[role="${role}"]`);
  for (const target of queryElements(targetSelector.join())) {
    const size = Math.min(target.offsetWidth, target.offsetHeight);
    if (size < MIN_TARGET_SIZE && !target.closest('[aria-hidden="true"]')) {
      faults.push(`Target of ${size} pt: ${target.ariaLabel ?? target.textContent}`);
    }
  }
  return faults;
}
