import {Dimensions} from 'react-native';

interface Fiber {
  return: Fiber | null;
  memoizedProps: {
    maxFontSizeMultiplier?: number;
    allowFontScaling?: boolean;
  } | null;
}

/** Reaches from a DOM element up to the Text or TextInput that rendered it. */
const SEARCH_DEPTH = 5;

/** react-native-web drops the font-scaling props, so they are read from React's tree. */
function getMaxFontScale(element: HTMLElement): number {
  const [, firstFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ??
    [];
  let fiber: Fiber | null = firstFiber ?? null;
  for (let depth = 0; fiber && depth < SEARCH_DEPTH; depth += 1) {
    const {allowFontScaling, maxFontSizeMultiplier} = fiber.memoizedProps ?? {};
    if (allowFontScaling === false || maxFontSizeMultiplier) {
      return allowFontScaling === false ? 1 : maxFontSizeMultiplier!;
    }
    fiber = fiber.return;
  }
  return Infinity;
}

/** Scales text as the phone's font-size setting does. */
export function simulateFontScale(root: HTMLElement, fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;

  new MutationObserver(() => {
    const elements = [
      ...root.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span'),
    ];
    // With every scale removed, each element computes to the size that the app gave it.
    elements.forEach(element => element.removeAttribute('data-scaled'));
    const sizes = elements.map(element => {
      const {fontSize, lineHeight} = getComputedStyle(element);
      return {
        element,
        fontSize: parseFloat(fontSize),
        lineHeight: parseFloat(lineHeight),
      };
    });
    for (const {element, fontSize, lineHeight} of sizes) {
      const scale = Math.min(fontScale, getMaxFontScale(element));
      element.style.setProperty('--font-size', `${fontSize * scale}px`);
      element.style.setProperty(
        '--line-height',
        Number.isNaN(lineHeight) ? 'normal' : `${lineHeight * scale}px`,
      );
      element.setAttribute('data-scaled', '');
    }
  }).observe(root, {
    childList: true,
    subtree: true,
    attributeFilter: ['class'],
  });
}
