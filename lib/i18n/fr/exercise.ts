export const exercise = {
  title: 'Exercice',
  statement: 'Énoncé',
  instructions: 'Consignes',
  relevance: 'Pertinence : {{value}} sur {{limits.relevance.max}}',
  notFound: 'Exercice introuvable',
  withdrawn: 'Un exercice sur lequel tu as travaillé a été retiré.',
  done: 'Terminé',
  markedDone: 'Exercice terminé. Bravo !',
  undo: 'Annuler',
  like: 'J’aime',
  share: 'Partager',
  shareMessage: 'Essaie cet exercice sur Leerna : « {{title}} »\n{{link}}',
  linkCopied: 'Lien copié. Colle-le dans un message.',
  report: 'Signaler',
};

export const unlock = {
  countdown: 'Corrigé disponible dans {{time}}',
  counting: 'Le temps compte tant que tu restes ici.',
  noSolution: 'Corrigé pas encore disponible',
  noSolutionHint: 'Ton temps de travail compte déjà.',
  inPreparation: 'Corrigé en préparation',
  earned: 'Ton temps de travail est acquis.',
  fetching: 'Le corrigé arrive…',
  retrying: 'Le serveur ne répond pas. On réessaie bientôt.',
  needsConnection: 'Connecte-toi pour récupérer le corrigé',
  show: 'Voir le corrigé',
};

export const solution = {
  title: 'Corrigé',
  showStatement: 'Revoir l’énoncé',
  showQuestion: 'Voir la question {{label}}',
  showAll: 'Tout afficher',
  next: {
    exercise: 'Exercice suivant',
    lesson: 'Voir la leçon',
    nextLesson: 'Leçon suivante',
    handout: 'Voir la fiche',
    home: 'Accueil',
  },
  locked: 'Cherche d’abord',
  lockedHint: 'Le corrigé s’ouvre après un temps de travail sur l’exercice.',
  backToExercise: 'Aller à l’exercice',
};

export const resources = {
  title: 'Pour t’aider',
  optional: 'Facultatif',
  type: { pdf: 'PDF', link: 'Lien', video: 'Vidéo' },
  unavailable: 'Ressource indisponible',
  openAnyway: 'Ouvrir quand même',
};

export const report = {
  title: 'Signaler un problème',
  reasonLabel: 'Motif',
  reason: {
    typo: 'Faute de frappe',
    wrong_statement: 'Erreur dans l’énoncé',
    wrong_solution: 'Erreur dans le corrigé',
    broken_resource: 'Ressource indisponible',
    other: 'Autre',
  },
  comment: 'Commentaire (facultatif)',
  send: 'Envoyer',
  thanks: 'Merci, nous allons vérifier.',
};
