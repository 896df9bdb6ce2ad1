import { fold } from '@linteau/core/text.js';

/** An invented person's details. `number` is from 10 to 99, and ends their phone number. */
export const detailsOf = (name, number) => ({
  name,
  email: `${fold(name).replaceAll(' ', '.')}@courriel.example`,
  phone: `06 39 98 ${99 - (number % 60)} ${number}`,
});
