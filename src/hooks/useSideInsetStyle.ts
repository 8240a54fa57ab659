import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE } from '@/constants/design';

import { useLayoutDirection } from './useLayoutDirection';

/**
 * Returns the padding that keeps content clear of a camera cutout or a navigation bar at the side, in
 * landscape. There is none when the content column is already clear, so that headers reach the edges.
 */
export function useSideInsetStyle(): ViewStyle | undefined {
  const { left, right } = useSafeAreaInsets();
  const isRtl = useLayoutDirection() === 'rtl';
  const columnMargin = Math.max(0, (useWindowDimensions().width - SIZE.contentMaxWidth) / 2);
  if (Math.max(left, right) <= columnMargin) return undefined;
  return { paddingStart: isRtl ? right : left, paddingEnd: isRtl ? left : right };
}
