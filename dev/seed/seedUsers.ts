import type { Language } from '../../src/features/accounts/profile';
import { createTestUser, type TestUser } from '../testing/createTestUser';

const LOGINS = {
  elif: { displayName: 'Elif Demir', language: 'en', description: 'groups in every state' },
  ayse: { displayName: 'Ayşe Yılmaz', language: 'tr', description: 'creator of the family hatim' },
  hasan: { displayName: 'Hasan Şahin', language: 'en', description: 'creator of the mosque group' },
  omar: { displayName: 'عمر المصري', language: 'ar', description: 'right-to-left layout' },
  maryam: { displayName: 'Maryam Weber', language: 'en', description: 'no groups' },
} satisfies Record<string, { displayName: string; language: Language; description: string }>;

export type SeedUser = TestUser & { description: string };
export type SeedUsers = Record<keyof typeof LOGINS, SeedUser>;

export async function seedUsers(): Promise<SeedUsers> {
  const entries = Object.entries(LOGINS).map(async ([name, { description, ...profile }]) => {
    const user = await createTestUser({ ...profile, email: `${name}@example.com` });
    return [name, { ...user, description }];
  });
  return Object.fromEntries(await Promise.all(entries)) as SeedUsers;
}
