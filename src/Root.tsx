import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { Shell } from '@/components/shell/Shell';
import type { Services } from '@/services';

const routes = require.context('./app');

/** The whole app. Children are drawn over it and can reach the open log. */
export function Root({ services, children }: { services: Services; children?: ReactNode }) {
  return (
    <Shell services={services}>
      <ExpoRoot context={routes} />
      {children}
    </Shell>
  );
}
