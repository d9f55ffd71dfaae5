import { ProfileScreen } from '@/features/link/presentation/profile-screen';
import { RelayAdvice } from '@/features/site-search/presentation/find-relay';

export default function ProfileRoute() {
  return <ProfileScreen leadingAdvice={<RelayAdvice />} />;
}
