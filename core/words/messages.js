export default {
  labels: {
    alertState: {
      held: ['Alert queued, held until available', 'Alerte en attente de la mise en vente'],
      queued: ['Alert queued', 'Alerte en cours d’envoi'],
      sent: ['Alert sent', 'Alerte envoyée'],
      delivered: ['Alert delivered', 'Alerte reçue'],
      failed: ['Alert failed', 'Échec de l’alerte'],
      noConsent: ['No alert: no e-mail consent', 'Pas d’alerte : e-mails non acceptés'],
      noAddress: ['No alert: no e-mail address', 'Pas d’alerte : aucune adresse e-mail'],
      dailyCap: ['No alert yet: five a day at most', 'Pas encore d’alerte : cinq par jour au plus'],
      notAvailable: ['No alert: property not available', 'Pas d’alerte : bien non disponible'],
      none: ['No alert sent', 'Aucune alerte envoyée'],
    },
  },
};
