import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme';

export const useIsNarrow = () => useWindowDimensions().width < sizes.narrowBelow;
