export default {
  sync: {
    title: ['Sync', 'Synchronisation'],
    hint: ['Changes waiting to be sent', 'Modifications en attente d’envoi'],
    pending: ['Pending sync', 'Synchro en attente'],
    refused: ['Not saved', 'Non enregistré'],
    savedCopy: ['Offline · saved on {{day}} at {{time}}', 'Hors connexion · copie du {{day}} à {{time}}'],
    count_one: ['{{count}} change not sent yet', '{{count}} modification à envoyer'],
    count_other: ['{{count}} changes not sent yet', '{{count}} modifications à envoyer'],
    now: ['Sync now', 'Synchroniser'],
    stalled: [
      'The server did not take them. They are kept, and will leave by themselves.',
      'Le serveur ne les a pas reçues. Elles sont conservées et partiront toutes seules.',
    ],
    empty: ['Everything is in sync', 'Tout est synchronisé'],
    emptyHint: ['With no signal, your changes wait here.', 'Sans réseau, vos modifications attendent ici.'],
    fix: ['Fix', 'Corriger'],
    discard: ['Discard', 'Abandonner'],
    discardTitle: ['Discard this change?', 'Abandonner cette modification ?'],
    discardText: ['It will be deleted from this phone.', 'Elle sera effacée de ce téléphone.'],
    discardWith_one: [
      'It will be deleted from this phone, with {{count}} other that depends on it.',
      'Elle sera effacée de ce téléphone, avec {{count}} autre qui en dépend.',
    ],
    discardWith_other: [
      'It will be deleted from this phone, with {{count}} others that depend on it.',
      'Elle sera effacée de ce téléphone, avec {{count}} autres qui en dépendent.',
    ],
    actions: {
      create: ['New record', 'Nouvelle fiche'],
      edit: ['Changed: {{fields}}', 'Modifié : {{fields}}'],
      remove: ['Removal', 'Suppression'],
      deed: ['Follow-up', 'Suivi'],
      photo: ['Photo', 'Photo'],
    },
  },
  conflict: {
    title: ['Choose what to keep', 'Quelle version garder ?'],
    explanation: [
      'Someone else changed this while you did. Your other changes are kept.',
      'Quelqu’un a modifié ce champ en même temps que vous. Vos autres modifications sont conservées.',
    ],
    mine: ['My value', 'Ma version'],
    theirs: ['Their value', 'L’autre version'],
    keep: ['Keep these values', 'Valider mon choix'],
  },
};
