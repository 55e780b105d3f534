import type { Services } from '@/services';

export type PhoneServices = Pick<
  Services,
  'storage' | 'billing' | 'cloud' | 'health' | 'widget' | 'DatePicker'
>;

/** The services that differ between phones: see `phone.ios.ts` and `phone.android.ts`. */
export const phone: PhoneServices;
