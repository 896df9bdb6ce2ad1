export default {
  entrance: {
    tagline: ['The whole agency in your pocket', 'Toute l’agence dans la poche'],
    welcome: ['Welcome', 'Bienvenue'],
    signInHint: ['Sign in to your agency.', 'Connectez-vous à votre agence.'],
    signIn: ['Sign in', 'Se connecter'],
    expired: [
      'Please sign in again. Any unsent changes are kept, and will be sent then.',
      'Veuillez vous reconnecter. Vos modifications en attente sont conservées et partiront ensuite.',
    ],
    forgot: ['Forgot your password?', 'Mot de passe oublié ?'],
    signUp: ['Create an account', 'Créer un compte'],
    signUpTitle: ['Your account', 'Votre compte'],
    signUpHint: [
      'You will then create your agency, or join one.',
      'Vous pourrez ensuite créer votre agence ou en rejoindre une.',
    ],
    passwordHint: ['At least {{min}} characters', '{{min}} caractères minimum'],
    sendCode: ['Send me a code', 'Recevoir un code'],
    codeTitle: ['Your code', 'Votre code'],
    codeHint: [
      'Enter the six digits from the e-mail to {{email}}.',
      'Saisissez les six chiffres de l’e-mail adressé à {{email}}.',
    ],
    confirm: ['Confirm', 'Confirmer'],
    resend: ['Send a new code', 'Renvoyer un code'],
    resendIn: ['New code in {{seconds}} s', 'Nouveau code dans {{seconds}} s'],
    codeResent: ['A new code is on its way.', 'Un nouveau code est en route.'],
    resetTitle: ['New password', 'Mot de passe'],
    resetHint: [
      'If this address has an account, it will get a code.',
      'Si un compte existe à cette adresse, vous y recevrez un code.',
    ],
    newPassword: ['New password', 'Nouveau mot de passe'],
    setPassword: ['Change the password', 'Changer le mot de passe'],
  },
  join: {
    title: ['Your agency', 'Votre agence'],
    hint: ['Signed in as {{email}}.', 'Compte : {{email}}'],
    create: {
      choice: ['New agency', 'Nouvelle agence'],
      field: ['Agency name', 'Nom de l’agence'],
      hint: ['You will be its manager.', 'Vous en serez responsable.'],
      submit: ['Create the agency', 'Créer l’agence'],
    },
    invite: {
      choice: ['I have an invite', 'J’ai une invitation'],
      field: ['Invite code', 'Code d’invitation'],
      hint: ['Your manager sends it from Settings.', 'Votre responsable l’envoie depuis les réglages.'],
      submit: ['Join the agency', 'Rejoindre l’agence'],
    },
  },
};
