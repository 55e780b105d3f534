import { Gone } from '@/components/shell/Gone';

export default function NotFoundRoute() {
  return <Gone what="page" />;
}
