type SecretName = 'session' | 'installation';

/** Values kept outside the database, which no backup carries to another device. */
export interface Secrets {
  get(name: SecretName): Promise<string | null>;
  set(name: SecretName, value: string): Promise<void>;
}
