export default {
  history: {
    title: ['History', 'Historique'],
    empty: ['Nothing has happened yet', 'Aucun événement pour l’instant'],
    automatic: ['Automatic', 'Automatique'],
    created: ['Record created', 'Fiche créée'],
    changed: ['Record changed', 'Fiche modifiée'],
    pinMoved: ['Pin placed', 'Repère placé'],
    call: ['Call', 'Appel'],
    searchAdded: ['Search added', 'Recherche ajoutée'],
    searchChanged: ['Search changed', 'Recherche modifiée'],
    searchRemoved: ['Search removed', 'Recherche supprimée'],
    mandateEntered: ['Mandate entered', 'Mandat inscrit'],
    mandateStarted: ['Mandate in force', 'Mandat entré en vigueur'],
    mandateAmended: ['Mandate amended', 'Avenant au mandat'],
    mandateExpired: ['Mandate expired', 'Mandat expiré'],
    mandateCancelled: ['Mandate cancelled', 'Mandat annulé'],
  },
};
