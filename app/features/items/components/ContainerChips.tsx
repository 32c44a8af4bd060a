import type { ReactElement } from 'react';

import { CONTAINER_ICON } from '../containerIcon';
import { ChipRow } from './ChipRow';

type Props = {
  containerNames: string[];
  /** Null means the whole space. */
  selectedName: string | null;
  onChange(containerName: string | null): void;
};

export function ContainerChips({
  containerNames,
  selectedName,
  onChange,
}: Props): ReactElement | null {
  if (containerNames.length === 0) {
    return null;
  }
  return (
    <ChipRow
      label="Filter by box or shelf"
      options={[
        { value: null, label: 'Whole space' },
        ...containerNames.map(name => ({
          value: name,
          label: name,
          icon: CONTAINER_ICON,
        })),
      ]}
      selectedValue={selectedName}
      onChange={onChange}
    />
  );
}
