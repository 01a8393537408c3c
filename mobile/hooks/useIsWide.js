import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme';

export const useIsWide = () => useWindowDimensions().width >= sizes.wideFrom;
