import { createContext, useContext } from 'react';
import { PALETTES } from '@/constants/theme';

export const ColorsContext = createContext(PALETTES.light);

export const useColors = () => useContext(ColorsContext);
