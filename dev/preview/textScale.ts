import { Dimensions } from 'react-native';

const TEXT_SELECTOR = '[dir="auto"], input, textarea';
/** The `maxFontSizeMultiplier` of the tab labels, which React Native for Web ignores. */
const MAX_TAB_LABEL_SCALE = 1.6;

function scaleText(element: HTMLElement, fontScale: number): void {
  const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
  // Icons do not scale on a phone.
  if (fontFamily.includes('feather')) return;
  const scale = element.closest('[role="tab"]')
    ? Math.min(fontScale, MAX_TAB_LABEL_SCALE)
    : fontScale;
  element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
  if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
}

/** Approximates a phone's text size setting, which React Native for Web does not have. */
export function emulateTextScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (dimension) => ({ ...getDimensions(dimension), fontScale });

  const addListener = Dimensions.addEventListener.bind(Dimensions);
  Dimensions.addEventListener = (type, listener) =>
    addListener(type, () =>
      listener({ window: Dimensions.get('window'), screen: Dimensions.get('screen') }),
    );

  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      if (!scaledElements.has(element)) scaleText(element, fontScale);
      scaledElements.add(element);
    }
  }).observe(document.body, { childList: true, subtree: true });
}
