import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import type { ReactNode } from 'react';
import { usePalette } from '../../theme';
import { inkColor, type Ink } from './AppText';

export type IconName = MaterialIconsIconName;

interface Props {
  name: IconName;
  ink?: Ink;
  size?: number;
}

/** Decoration: the words beside it, or its button's label, carry the meaning. */
export const Icon = ({ name, ink = 'muted', size = 24 }: Props): ReactNode => (
  <MaterialIcons name={name} size={size} color={inkColor(usePalette(), ink)} aria-hidden />
);
