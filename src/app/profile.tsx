import { ProScreen } from '@/components/pro/ProGate';
import { ProfileView } from '@/components/settings/ProfileView';

export default function ProfileRoute() {
  return (
    <ProScreen title="Profile">
      <ProfileView />
    </ProScreen>
  );
}
