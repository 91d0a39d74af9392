import type { Secrets } from './port';

export const secrets: Secrets = {
  get: async (name) => localStorage.getItem(`route-sales.${name}`),
  set: async (name, value) => localStorage.setItem(`route-sales.${name}`, value),
};
