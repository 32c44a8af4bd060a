export { CurrencyScreen } from './screens/CurrencyScreen';
export { DaySettingScreen } from './screens/DaySettingScreen';
export { PrivacyScreen } from './screens/PrivacyScreen';
export { SettingsScreen } from './screens/SettingsScreen';
