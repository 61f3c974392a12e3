export { InstitutionSettingsScreen as default } from '@/features/institution/InstitutionSettingsScreen';
