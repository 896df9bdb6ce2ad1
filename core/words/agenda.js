export default {
  problems: {
    too_many_days: ['At most {{max}} days in all', '{{max}} jours au plus'],
  },
  fields: {
    dueAt: ['Due', 'Échéance'],
    assigneeId: ['Assigned to', 'Attribuée à'],
    comment: ['Comment', 'Commentaire'],
    next: ['Next task', 'Tâche suivante'],
    start: ['Start', 'Début'],
    end: ['End', 'Fin'],
    memberId: ['Agent', 'Agent'],
    place: ['Place', 'Lieu'],
    outcome: ['Outcome', 'Résultat'],
    interest: ['Interest', 'Intérêt'],
    feedback: ['Feedback', 'Retour de visite'],
    from: ['From', 'Du'],
    to: ['To', 'Au'],
  },
  labels: {
    taskState: { open: ['To do', 'À faire'], done: ['Done', 'Terminée'], cancelled: ['Cancelled', 'Annulée'] },
    appointmentKind: {
      viewing: ['Viewing', 'Visite'],
      valuation: ['Valuation', 'Estimation'],
      signing: ['Signing', 'Signature'],
      other: ['Other', 'Autre'],
    },
    appointmentOutcome: {
      done: ['Done', 'Effectué'],
      noShow: ['No-show', 'Client absent'],
      cancelled: ['Cancelled', 'Annulé'],
    },
    appointmentInterest: {
      high: ['Very interested', 'Très intéressé'],
      some: ['Hesitant', 'Hésitant'],
      none: ['Not interested', 'Pas intéressé'],
    },
  },
};
