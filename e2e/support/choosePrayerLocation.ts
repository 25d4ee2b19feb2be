import type { Phone } from './Phone';

/** Opens the location picker from the Prayer tab and chooses the first town named `name`. */
export async function choosePrayerLocation(phone: Phone, name: string): Promise<void> {
  await phone.press('Prayer', 'tab');
  await phone.press(/^(Choose a location|Location: )/);
  await phone.fill('Search for a town or country', name);
  await phone
    .getByRole('button', new RegExp(`^${name} `))
    .first()
    .click();
  await phone.waitForControl(`Location: ${name}`);
}
