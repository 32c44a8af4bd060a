import type { ReactElement } from 'react';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { pluralize } from '@app/domain/formatting';
import type { DaySettingName } from '@app/domain/settings';
import { useSettings } from '@app/hooks/useSettings';

import { DAY_SETTINGS } from '../daySettings';

type Props = {
  settingName: DaySettingName;
  onPress(settingName: DaySettingName): void;
};

export function DaySettingRow({ settingName, onPress }: Props): ReactElement {
  const dayCount = useSettings()[settingName];
  const { title, icon, colorHex } = DAY_SETTINGS[settingName];
  return (
    <ListRow
      title={title}
      value={pluralize(dayCount, 'day')}
      leading={<IconTile icon={icon} colorHex={colorHex} />}
      hasChevron
      onPress={() => onPress(settingName)}
    />
  );
}
