import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Phone } from '../services/phone';
import type { Preferences } from '../stores/preferenceStore';
import type { Status } from '../stores/statusStore';

export const PhoneContext = createContext<Phone | null>(null);

export const usePhone = (): Phone => {
  const phone = use(PhoneContext);
  if (!phone) throw new Error('A screen was drawn outside the App.');
  return phone;
};

export const useStatus = <Field extends keyof Status>(field: Field): Status[Field] =>
  useStore(usePhone().stores.status, status => status[field]);

export const usePreference = <Field extends keyof Preferences>(field: Field): Preferences[Field] =>
  useStore(usePhone().stores.preferences, preferences => preferences[field]);
