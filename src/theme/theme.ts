import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {createContext, useContext, type ComponentProps} from 'react';
import palettes from './colors.json';

export type ColorScheme = keyof typeof palettes;
export type Colors = typeof palettes.light;
export type ColorRole = keyof Colors;

/** A text colour that has a matching `-tint` background. */
export type Tone = 'link' | 'positive' | 'negative' | 'warning';
export type TextColor =
  | Tone
  | 'foreground'
  | 'secondary'
  | 'inverse'
  | 'primary-dark'
  | 'accent-foreground';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return palettes[useContext(ColorSchemeContext)];
}

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];
