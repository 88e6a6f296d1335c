import { Dimensions, type TextProps } from 'react-native';

const DEFAULT_BROWSER_FONT_SIZE = 16;
const MIN_FONT_SIZE = 4;
const TOLERANCE_PX = 0.02;
const TEXT_SELECTOR = '[dir=auto], [dir=auto] span, input, textarea';

interface Fiber {
  type: unknown;
  memoizedProps: object | null;
  return: Fiber | null;
}

/** Treats the browser's font size setting as the phone's text size, which react-native-web ignores. */
export function applyFontScale(): void {
  const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_BROWSER_FONT_SIZE;
  if (fontScale === 1) {
    return;
  }
  const reportFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
  // A list cell or a hidden screen gets its width after it is mounted.
  const resizeObserver = new ResizeObserver(() => requestAnimationFrame(() => scaleTexts(fontScale)));
  const observer = new MutationObserver(() =>
    scaleTexts(fontScale).forEach(({ parentElement }) => parentElement && resizeObserver.observe(parentElement)),
  );
  observer.observe(document.body, { subtree: true, childList: true, characterData: true });
}

/** Sets the custom properties that the `[data-scaled]` rule of preview.css reads. Returns the auto-fitted texts. */
function scaleTexts(fontScale: number): HTMLElement[] {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  elements.forEach(element => element.removeAttribute('data-scaled'));
  const texts = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, props: getTextProps(element) };
  });
  for (const { element, fontSize, lineHeight, props } of texts) {
    const scale = props.allowFontScaling === false ? 1 : Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
    element.style.setProperty('--font-size', `${parseFloat(fontSize) * scale}px`);
    element.style.setProperty(
      '--line-height',
      lineHeight === 'normal' ? 'normal' : `${parseFloat(lineHeight) * scale}px`,
    );
    element.setAttribute('data-scaled', '');
  }
  const fittedElements = texts.filter(({ props }) => props.adjustsFontSizeToFit).map(({ element }) => element);
  fittedElements.forEach(shrinkToFit);
  return fittedElements;
}

function shrinkToFit(element: HTMLElement): void {
  let fontSize = parseFloat(element.style.getPropertyValue('--font-size'));
  const content = document.createRange();
  content.selectNodeContents(element);
  while (
    content.getBoundingClientRect().width > element.getBoundingClientRect().width + TOLERANCE_PX &&
    fontSize > MIN_FONT_SIZE
  ) {
    fontSize *= 0.95;
    element.style.setProperty('--font-size', `${fontSize}px`);
  }
}

/** react-native-web drops the scaling props before the DOM, so they are read from the element's React ancestors. */
function getTextProps(element: HTMLElement): TextProps {
  const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1];
  let props = {};
  for (let fiber = hostFiber?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    props = { ...fiber.memoizedProps, ...props };
  }
  return props;
}
