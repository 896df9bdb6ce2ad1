import { freshEmail, TEST_PASSWORD } from '../../../dev/backend/people.js';

export async function signUp(phone, people, email, name = 'Camille Martin') {
  await phone.page.goto('/');
  await phone.tap('Create an account');
  await phone.fill({ 'Full name': name, 'E-mail': email, Password: TEST_PASSWORD });
  await phone.tap('Send me a code');
  await phone.fill({ Code: await people.codeSentTo(email) });
  await phone.tap('Confirm');
}

export async function createAgency(phone, people) {
  await signUp(phone, people, freshEmail());
  await phone.fill({ 'Agency name': 'Agence Graslin' });
  await phone.tap('Create the agency');
}
