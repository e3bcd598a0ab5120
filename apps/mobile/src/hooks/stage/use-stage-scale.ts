import { useWindowDimensions } from 'react-native';

import { calculateStageScale } from '@/lib/stage/stage-layout';

export function useStageScale(): number {
  return calculateStageScale(useWindowDimensions());
}
