export default {
  settings: {
    title: ['Settings', 'Réglages'],
    hint: ['Profile, agency and team', 'Profil, agence et équipe'],
    groups: {
      account: ['My account', 'Mon compte'],
      phone: ['This phone', 'Ce téléphone'],
      agency: ['Agency', 'Agence'],
      channels: ['Publishing and messages', 'Diffusion et messages'],
      data: ['Data', 'Données'],
    },
    signOut: ['Sign out', 'Se déconnecter'],
    signOutAnyway: ['Sign out and lose them', 'Se déconnecter quand même'],
    unsentTitle: ['Some work has not been sent', 'Tout n’a pas été envoyé'],
    unsentText_one: [
      '{{count}} change is only on this phone, and signing out deletes it.',
      '{{count}} modification n’existe que sur ce téléphone : la déconnexion l’effacera.',
    ],
    unsentText_other: [
      '{{count}} changes are only on this phone, and signing out deletes them.',
      '{{count}} modifications n’existent que sur ce téléphone : la déconnexion les effacera.',
    ],
    credits: [
      'Places: Etalab (Licence Ouverte) and GeoNames\u00a0(CC\u00a0BY\u00a04.0)',
      'Lieux : Etalab (Licence Ouverte) et GeoNames\u00a0(CC\u00a0BY\u00a04.0)',
    ],
  },
  team: {
    title: ['Team', 'Équipe'],
    hint: ['Members, roles and invites', 'Membres, rôles et invitations'],
    invite: ['Invite', 'Inviter'],
    invites: ['Invites', 'Invitations'],
    inviteTitle: ['Invite a colleague', 'Inviter un collègue'],
    inviteHint: ['They get a code that is valid for {{days}} days.', 'Le code envoyé est valable {{days}} jours.'],
    sendInvite: ['Send the invite', 'Envoyer l’invitation'],
    inviteSent: ['Invite sent', 'Invitation envoyée'],
    noInvites: ['No invite is waiting', 'Aucune invitation en attente'],
    noInvitesHint: [
      'Invite colleagues to share the stock and the calendar.',
      'Invitez vos collègues pour partager le portefeuille et l’agenda.',
    ],
    validUntil: ['valid until {{date}}', 'valable jusqu’au {{date}}'],
    roles: {
      agent: [
        'Sees everything, and edits their own properties and contacts.',
        'Voit tout, et modifie ses propres biens et contacts.',
      ],
      manager: [
        'Edits everything, and runs the team and the publishing.',
        'Modifie tout, et gère l’équipe et la diffusion.',
      ],
    },
  },
};
