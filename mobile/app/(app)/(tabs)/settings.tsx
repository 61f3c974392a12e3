export { SettingsScreen as default } from '@/features/identity/SettingsScreen';
