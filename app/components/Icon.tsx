import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';

export type IconName = MaterialDesignIconsIconName;

type Props = { name: IconName; size: number; color: string };

/** Decorative: the enclosing control or the adjacent text supplies the label. */
export function Icon({ name, size, color }: Props): ReactElement {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
  );
}
