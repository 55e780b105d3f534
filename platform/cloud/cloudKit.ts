import { CloudError, type CloudFault, type CloudFolder } from '@/sync/cloudFolder';
import type { CloudZone } from '../../modules/cloud-kit';

type NativeError = Error & { code?: string };

/** Any other error, a rate limit among them, counts as busy. */
const FAULTS: Record<string, CloudFault> = {
  networkUnavailable: 'offline',
  networkFailure: 'offline',
  notAuthenticated: 'signedOut',
  accountTemporarilyUnavailable: 'signedOut',
  quotaExceeded: 'full',
  userDeletedZone: 'erased',
  permissionFailure: 'refused',
  managedAccountRestricted: 'refused',
};

function pause({ code = '', message }: NativeError): never {
  const seconds = Number(/retryAfter=([\d.]+)/.exec(message)?.[1] ?? 0);
  throw new CloudError(FAULTS[code] ?? 'busy', seconds * 1000);
}

/** Makes a call, with what to do instead for the errors that it can mend. */
function attempt<Value>(
  call: Promise<Value>,
  mends: Record<string, () => Value | Promise<Value>> = {},
) {
  return call
    .catch((error: NativeError) => {
      const mend = mends[error.code ?? ''];
      if (!mend) throw error;
      return mend();
    })
    .catch(pause);
}

const done = () => undefined;
const gone = () => null;

export function cloudKitFolder(zone: CloudZone): CloudFolder {
  return {
    name: 'iCloud',
    // Should App Review object, see docs/release.md.
    takesBodyData: true,
    id: () => attempt(zone.account()),
    reopen: () => attempt(zone.createZone()),
    onChange(listener) {
      const subscription = zone.addListener('onAccountChange', listener);
      return () => subscription.remove();
    },
    list: () =>
      attempt(zone.list(), {
        changeTokenExpired: () => zone.list(),
        zoneNotFound: () => zone.createZone().then(() => []),
      }),
    read: (name) =>
      attempt<string | null>(zone.read(name), { unknownItem: gone, zoneNotFound: gone }),
    create: (name, text) => attempt(zone.create(name, text), { serverRecordChanged: done }),
    remove: (name) => attempt(zone.remove(name), { unknownItem: done, zoneNotFound: done }),
  };
}
