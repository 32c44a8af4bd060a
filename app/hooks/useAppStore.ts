import { useStore } from 'react-redux';

import type { AppStore } from '@app/redux/store';

export const useAppStore = useStore.withTypes<AppStore>();
