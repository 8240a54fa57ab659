import { Dimensions } from 'react-native';
import { enableScreens } from 'react-native-screens';

const MAX_TAP_DISTANCE = 10;

/** A browser sends a click after a mouse drag, which would press the row that was just swiped. */
function ignoreClicksAfterDrag(): void {
  let startX = 0;
  window.addEventListener('pointerdown', ({ clientX }) => (startX = clientX), true);
  window.addEventListener(
    'click',
    (event) => {
      if (event.detail > 0 && Math.abs(event.clientX - startX) > MAX_TAP_DISTANCE) event.stopPropagation();
    },
    true,
  );
}

/** Gives the browser the defaults that the app can assume on a phone. */
export function imitatePhone(): void {
  // Hides inactive tabs.
  enableScreens();
  // Text fields grow with their text and have no focus ring.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>textarea { field-sizing: content } textarea, input { outline: none }</style>',
  );
  // A nested Text in another font, such as a verse number, does not make its line taller.
  document.head.insertAdjacentHTML('beforeend', '<style>div[dir=auto] > span { line-height: 0 }</style>');
  ignoreClicksAfterDrag();
  // The screenshots set this item to show the layouts for large text.
  const fontScale = Number(localStorage.getItem('fontScale') ?? 1);
  const applyFontScale = (): unknown => Object.assign(Dimensions.get('window'), { fontScale });
  Dimensions.addEventListener('change', applyFontScale);
  applyFontScale();
}
