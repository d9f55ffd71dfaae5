export { ProfileScreen as default } from '@/features/link/presentation/profile-screen';
