import type { RentInstallment } from '@semestay/contract/bookings';
import { createContext, use } from 'react';

export type ChargeStatus = 'succeeded' | 'failed';

export interface PaymentService {
  /** `payment` is what the payer was shown. A repeat of it is never charged again. */
  createCharge(bookingId: string, payment?: RentInstallment): Promise<ChargeStatus>;
  confirmRelease(bookingId: string): Promise<void>;
}

export type IdentityStatus = 'none' | 'pending' | 'verified' | 'failed';

export interface IdentityService {
  /** Starts or continues a check on the verifier's page. The user must have agreed to it. */
  start(): Promise<IdentityStatus>;
  status(): Promise<IdentityStatus>;
}

export interface PushAlert {
  id: string;
  title: string;
  body: string;
  /** The app route that the alert opens. */
  path: string;
}

export interface PushService {
  /** Asks for permission the first time. Resolves to this device's push id, or null if denied. */
  register(): Promise<string | null>;
  /** `wasTapped` marks a tap on a system notification. Returns a function that removes `listener`. */
  onReceive(listener: (alert: PushAlert, wasTapped: boolean) => void): () => void;
}

export interface AppServices {
  apiUrl: string;
  paymentService: PaymentService;
  identityService: IdentityService;
  pushService?: PushService;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider.');
  return services;
}
