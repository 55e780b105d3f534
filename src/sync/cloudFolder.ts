import type { CloudAccount } from '@/services';

/** Named texts in the rower's own cloud account. A text never changes once it is created. */
export interface CloudFolder extends CloudAccount {
  list(): Promise<string[]>;
  /** Null when it is gone. */
  read(name: string): Promise<string | null>;
  create(name: string, text: string): Promise<void>;
  /** Succeeds when it is gone already. */
  remove(name: string): Promise<void>;
}

export type CloudFault = 'offline' | 'signedOut' | 'full' | 'busy' | 'refused' | 'erased';

/** What every call on a folder rejects with. */
export class CloudError extends Error {
  readonly fault: CloudFault;
  readonly retryAfterMs: number;

  constructor(fault: CloudFault, retryAfterMs = 0) {
    super(fault);
    this.fault = fault;
    this.retryAfterMs = retryAfterMs;
  }
}
