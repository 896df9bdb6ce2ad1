export default {
  privacy: {
    title: ['Personal data', 'Données personnelles'],
    hint: ['Prospects to review, and past erasures', 'Fiches à examiner et effacements'],
    rowHint: ['Export or erase', 'Exporter ou effacer'],
    export: ['Export their data', 'Exporter ses données'],
    exportHint: ['One file with all that the agency holds', 'Un fichier avec tout ce que détient l’agence'],
    toReview: ['To review', 'À examiner'],
    erasures: ['Erasures', 'Effacements'],
    reviewHint: [
      'The CNIL advises keeping a prospect for three years after their last contact. Erase these people, or log their reply if they are still in touch.',
      'La CNIL recommande de ne pas conserver les données d’un prospect plus de trois ans après son dernier contact. Effacez ces personnes, ou notez leur réponse si elles se manifestent.',
    ],
    silentSince: ['Last contact: {{date}}', 'Dernier contact : {{date}}'],
    noneToReview: ['Nobody to review', 'Aucune fiche à examiner'],
    noneToReviewHint: [
      'Contacts appear here after three years of silence.',
      'Les contacts apparaissent ici après trois ans de silence.',
    ],
    noErasures: ['No erasures', 'Aucun effacement'],
    noErasuresHint: [
      'To erase someone, open their contact, then Personal data.',
      'Pour effacer une personne, ouvrez sa fiche, puis Données personnelles.',
    ],
    search: ['Full phone number or e-mail', 'Numéro ou e-mail complet'],
  },
  merging: {
    title: ['Merge a duplicate', 'Fusionner un doublon'],
    hint: [
      'The duplicate’s history, searches, messages and mandates move to this contact. A merge cannot be undone.',
      'L’historique, les recherches, les messages et les mandats du doublon rejoignent cette fiche. La fusion est définitive.',
    ],
    likely: ['Likely duplicates', 'Doublons probables'],
    result: ['After the merge', 'Après la fusion'],
    lostConsents: [
      'A consent stays only if both contacts gave it. To ask for again: {{consents}}.',
      'Un consentement n’est conservé que s’il figure sur les deux fiches. À redemander : {{consents}}.',
    ],
    confirm: ['Merge', 'Fusionner'],
    done: ['Duplicate merged', 'Doublon fusionné'],
  },
  erasure: {
    title: ['Erase this person', 'Effacer cette personne'],
    named: ['Erase {{name}}', 'Effacer {{name}}'],
    hint: ['All but what the law keeps', 'Tout, sauf ce que la loi impose de garder'],
    effect: [
      'Their details, notes, history, searches, tasks and messages are erased, and their upcoming appointments cancelled.',
      'Ses coordonnées, notes, recherches, tâches et messages sont effacés avec son historique, et ses prochains rendez-vous annulés.',
    ],
    sharedWith: [
      'Same number or e-mail as: {{names}}. They will be marked “do not contact”. If it is the same person, merge first.',
      'Même numéro ou e-mail que : {{names}}. Ces fiches passeront en « ne pas contacter ». S’il s’agit de la même personne, fusionnez d’abord.',
    ],
    understood: ['I understand that this is final', 'J’ai compris que c’est définitif'],
    confirm: ['Erase for good', 'Effacer définitivement'],
    done: ['Person erased', 'Personne effacée'],
    doneOn: ['Erased on {{date}}', 'Effacement du {{date}}'],
    tellThem: [
      'If they asked for it, tell them what is kept and until when.',
      'Si elle en a fait la demande, indiquez-lui ce qui est conservé, et jusqu’à quand.',
    ],
    keptTitle: ['What is kept', 'Ce qui est conservé'],
    nothingKept: ['Nothing about this person is kept.', 'Rien n’est conservé sur cette personne.'],
    kept: {
      mandate: ['Register entry of mandate no. {{reference}}', 'Mandat n° {{reference}} au registre'],
      deal: ['Price and fee of deal {{reference}}', 'Prix et honoraires de l’affaire {{reference}}'],
      consentProof: ['Proof of consent', 'Preuve du consentement'],
      fingerprint: ['Do-not-contact fingerprint', 'Empreinte d’opposition'],
    },
    until: ['At least until {{date}}', 'Au moins jusqu’au {{date}}'],
    nameless: ['Without their name', 'Sans son nom'],
  },
};
