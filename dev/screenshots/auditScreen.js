/** Runs in the page. Returns a description of each accessibility or layout problem on screen. */
export function auditScreen() {
  const minTargetSize = 44;
  const nativeControlSelector = 'button, input, textarea, a[href]';
  const root = [...document.querySelectorAll('body, [aria-modal]')].at(-1);

  const isExposed = (element) =>
    element.offsetWidth > 0 && element.offsetHeight > 0 && !element.closest('[aria-hidden=true]');
  const getName = (element) =>
    (element.getAttribute('aria-label') ?? element.textContent).trim().slice(0, 60);

  function auditControl(element) {
    const { width, height } = element.getBoundingClientRect();
    const name = getName(element);
    return [
      !element.matches(`${nativeControlSelector}, [role]`) && `no role: "${name}"`,
      !name && `no label: ${element.outerHTML.slice(0, 80)}`,
      Math.round(Math.min(width, height)) < minTargetSize && `small target: "${name}"`,
    ];
  }

  function isInHorizontalList(element) {
    if (element === root) return false;
    const { overflowX } = getComputedStyle(element);
    return ['auto', 'scroll'].includes(overflowX) || isInHorizontalList(element.parentElement);
  }

  function listBrokenWords(textNode) {
    return [...textNode.data.matchAll(/(?<![\w@.])\p{L}{3,}(?![\w@])/gu)].filter((match) => {
      const range = new Range();
      range.setStart(textNode, match.index);
      range.setEnd(textNode, match.index + match[0].length);
      const fragments = [...range.getClientRects()].filter(({ width }) => width > 0);
      return fragments.some(({ top }) => top !== fragments[0].top);
    });
  }

  function auditText(element) {
    const { left, right } = element.getBoundingClientRect();
    const isOutside = (left < -1 || right > innerWidth + 1) && !isInHorizontalList(element);
    if (isOutside) return [`horizontal overflow: "${getName(element)}"`];
    // A quoted sentence is meant to end in an ellipsis.
    const isTruncated =
      element.scrollWidth > element.clientWidth + 1 && !/[.?!]$/.test(element.textContent);
    if (isTruncated) return [`truncated: "${getName(element)}"`];
    const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
    return textNodes.flatMap(listBrokenWords).map(([word]) => `broken word: "${word}"`);
  }

  function auditPlaceholder(input) {
    const { fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(input);
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.font = `${fontSize} ${fontFamily}`;
    const maxWidth = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    const isClipped = context.measureText(input.placeholder).width > maxWidth;
    return isClipped && `clipped placeholder: "${input.placeholder}"`;
  }

  const listElements = (selector) => [...root.querySelectorAll(selector)].filter(isExposed);
  const problems = [
    ...listElements(`${nativeControlSelector}, [tabindex="0"]`).flatMap(auditControl),
    ...listElements('div[aria-label]:not([role])').map(
      (element) => `no role: "${getName(element)}"`,
    ),
    ...listElements('input:placeholder-shown').map(auditPlaceholder),
    // React Native's Text is the only element with this attribute, apart from inputs.
    ...listElements('[dir=auto]:not(input, textarea)').flatMap(auditText),
  ];
  return [...new Set(problems.filter(Boolean))];
}
