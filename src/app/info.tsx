export { InfoScreen as default } from '@/features/settings/presentation/info-screen';
