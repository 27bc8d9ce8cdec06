import type { User } from '@chartwren/core';
import { create } from 'zustand';

interface SignInState {
  /** `expired` asks for a new sign-in while a recording goes on. */
  status: 'loading' | 'signedOut' | 'signedIn' | 'expired';
  user: User | null;
  deviceId: string;
}

export const useSignInStore = create<SignInState>(() => ({
  status: 'loading',
  user: null,
  deviceId: '',
}));
