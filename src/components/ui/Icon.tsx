import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { theme } from '../../theme';

export type IconName = MaterialDesignIconsIconName;

type Props = { name: IconName; size?: number; color?: string };

/** Decoration: the control or text beside it carries the name. */
export default function Icon({
  name,
  size = 20,
  color = theme.colors.label,
}: Props): ReactElement {
  return (
    <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
  );
}
