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
  const scaledElements = new WeakSet<HTMLElement>();

  new MutationObserver(() => {
    const sizes = [
      ...root.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span'),
    ]
      .filter(element => !scaledElements.has(element))
      .map(element => {
        const {fontSize, lineHeight} = getComputedStyle(element);
        return {
          element,
          fontSize: parseFloat(fontSize),
          lineHeight: parseFloat(lineHeight),
        };
      });
    for (const {element, fontSize, lineHeight} of sizes) {
      const scale = Math.min(fontScale, getMaxFontScale(element));
      scaledElements.add(element);
      element.style.fontSize = `${fontSize * scale}px`;
      element.style.lineHeight = Number.isNaN(lineHeight)
        ? ''
        : `${lineHeight * scale}px`;
    }
  }).observe(root, {childList: true, subtree: true});
}
