import type { IconName } from '@app/components/Icon';

export const CONTAINER_ICON: IconName = 'package-variant-closed';
