export { NewInstitutionScreen as default } from '@/features/institution/NewInstitutionScreen';
