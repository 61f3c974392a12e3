export { InstitutionPickerScreen as default } from '@/features/institution/InstitutionPickerScreen';
