export default {
  channels: {
    inviteHint: [
      'Or a mobile number, to send the code by SMS.',
      'Ou un numéro de mobile, pour envoyer le code par SMS.',
    ],
  },
};
