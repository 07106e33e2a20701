import { useLayoutEffect } from 'react';

const SCALE_VARIABLE = '--text-scale';

function scaleDeclaration(style: CSSStyleDeclaration) {
  for (const property of ['font-size', 'line-height']) {
    const value = style.getPropertyValue(property);
    if (value.endsWith('px'))
      style.setProperty(property, `calc(${value} * var(${SCALE_VARIABLE}))`);
  }
}

function scaleDocument() {
  for (const sheet of Array.from(document.styleSheets)) {
    for (const rule of Array.from(sheet.cssRules)) {
      if (rule instanceof CSSStyleRule) scaleDeclaration(rule.style);
    }
  }
  document
    .querySelectorAll<HTMLElement>(
      '[style*="font-size"], [style*="line-height"]',
    )
    .forEach(element => scaleDeclaration(element.style));
}

/**
 * Simulates the OS text size, which react-native-web lacks, by multiplying every font size and
 * line height that the document gives in px.
 */
export function useTextScale(textScale: number): void {
  useLayoutEffect(() => {
    document.documentElement.style.setProperty(
      SCALE_VARIABLE,
      String(textScale),
    );
    if (textScale === 1) return;

    scaleDocument();
    const observer = new MutationObserver(scaleDocument);
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributeFilter: ['class', 'style'],
    });
    return () => observer.disconnect();
  }, [textScale]);
}
