import { useWindowDimensions } from 'react-native';

import { SIZE } from '@/constants/design';

export function useIsCompactWidth(): boolean {
  return useWindowDimensions().width < SIZE.compactBreakpoint;
}
