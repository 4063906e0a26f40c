import { BackHandler } from 'react-native';

type BackListener = () => boolean | null | undefined;

const CLOSE_CONTROL_SELECTOR =
  '[aria-label="Close dialog"], [aria-label="Back"], [aria-label="Cancel"]';

/** Paper and React Navigation do not listen to `BackHandler` in a browser. */
function clickTopmostCloseControl(): void {
  [...document.querySelectorAll<HTMLElement>(CLOSE_CONTROL_SELECTOR)]
    .filter((element) => element.checkVisibility() && !element.closest('[role="dialog"]'))
    .at(-1)
    ?.click();
}

/** Escape stands in for Android back, which reaches the most recent listener first. */
function emulateBackKey(): void {
  const listeners = new Set<BackListener>();
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener as BackListener);
    return { remove: () => listeners.delete(listener as BackListener) };
  };
  document.addEventListener('keyup', ({ key }) => {
    if (key !== 'Escape') return;
    const isHandled = [...listeners].reverse().some((listener) => listener());
    if (!isHandled) clickTopmostCloseControl();
  });
}

/** React Native for Web ignores `submitBehavior`, so Enter would add a line instead of moving on. */
function emulateNextKey(): void {
  document.addEventListener(
    'keydown',
    (event) => {
      const { key, target } = event;
      if (
        key !== 'Enter' ||
        !(target instanceof HTMLTextAreaElement) ||
        target.enterKeyHint !== 'next'
      )
        return;
      event.preventDefault();
      const inputs = [...document.querySelectorAll<HTMLElement>('input, textarea')];
      inputs[inputs.indexOf(target) + 1]?.focus();
    },
    { capture: true },
  );
}

/**
 * A browser follows a touch with a click on whatever is under it by then. Gesture-handler's buttons
 * act earlier, so that click would reach the next screen.
 */
function suppressMisdirectedClicks(): void {
  let touchedElement: Element | undefined;
  document.addEventListener(
    'pointerdown',
    ({ target }) => {
      touchedElement = target as Element;
    },
    { capture: true },
  );
  document.addEventListener(
    'click',
    (event) => {
      if (event.pointerType === 'touch' && touchedElement?.checkVisibility() === false)
        event.stopPropagation();
    },
    { capture: true },
  );
}

export function emulatePhoneInput(): void {
  suppressMisdirectedClicks();
  emulateBackKey();
  emulateNextKey();
}
