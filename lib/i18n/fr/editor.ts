export const shell = {
  studentSpace: 'Espace élève',
  waiting: '{{count}} en attente',
  offline:
    'Hors ligne. Ce que tu écris reste sur cet appareil, mais il faut une connexion pour l’enregistrer.',
  backToList: 'Revenir à la liste',
};

export const sections = {
  subjects: 'Matières',
  lessons: 'Leçons',
  exercises: 'Exercices',
  verify: 'À vérifier',
  handouts: 'Fiches',
  reports: 'Signalements',
};

export const sectionHints = {
  subjects: 'Leur ordre sur l’accueil des élèves',
  lessons: 'Le programme de chaque classe',
  exercises: 'Écrire, corriger, publier',
  verify: 'Les corrigés à relire',
  handouts: 'Des exercices réunis par thème',
  reports: 'Ce que les élèves ont remarqué',
};

export const list = {
  more: 'Voir la suite',
  allPlaces: 'Toutes',
  allStates: 'Tous',
  placeFirst: 'Choisis matière et classe',
  title: 'Chercher un titre',
  titlePlaceholder: 'Des mots du titre',
  publication: 'Publication',
  unpublished: 'Non publié',
  mine: 'Les miens',
  showAll: 'Tout afficher',
  readOnly: 'Lecture seule',
};

export const solutionStates = {
  none: 'Sans corrigé',
  draft: 'Corrigé en brouillon',
  pending: 'Corrigé à vérifier',
  verified: 'Corrigé vérifié',
};

export const publishing = {
  all: 'Cocher les {{count}} non publiés',
  publish_one: 'Publier {{count}} exercice',
  publish_other: 'Publier {{count}} exercices',
  done_zero: 'Aucun exercice publié.',
  done_one: '{{count}} exercice publié.',
  done_other: '{{count}} exercices publiés.',
  refused_one: '{{count}} refusé : la liste dit pourquoi.',
  refused_other: '{{count}} refusés : la liste dit pourquoi.',
};

export const subject = {
  new: 'Nouvelle matière',
  edit: 'Modifier la matière',
  view: 'Matière',
  saved: 'Matière enregistrée.',
  delete: 'Supprimer la matière',
  deleteWarning: 'Une matière se supprime seulement si elle n’a ni leçon ni fiche.',
  deleted: 'Matière supprimée.',
  position: 'Position {{order}}',
  allExist: 'Toutes les matières sont créées',
  empty: 'Pas encore de matière',
  emptyHint: 'Commence ici : une matière, puis ses leçons, puis leurs exercices.',
};

export const lesson = {
  new: 'Nouvelle leçon',
  edit: 'Modifier la leçon',
  view: 'Leçon',
  saved: 'Leçon enregistrée.',
  delete: 'Supprimer la leçon',
  deleteWarning: 'Une leçon se supprime seulement si elle n’a aucun exercice, publié ou non.',
  deleted: 'Leçon supprimée.',
  published_zero: 'Aucun exercice publié',
  published_one: '{{count}} exercice publié',
  published_other: '{{count}} exercices publiés',
  placeHint: 'Matière et classe sont définitives.',
  tracks: 'Séries',
  tracksHint: 'Les séries cochées voient la leçon en premier. Sans choix, elle vaut pour toutes.',
  allTracks: 'Toutes les séries',
  empty: 'Pas encore de leçon ici',
  emptyHint: 'Les élèves voient une leçon dès qu’elle a un exercice publié.',
  create: 'Créer une leçon',
  unread: 'Les leçons n’ont pas pu être chargées.',
  needsSubject: 'Crée d’abord cette matière',
  toSubjects: 'Aller aux matières',
};

export const exercise = {
  new: 'Nouvel exercice',
  edit: 'Modifier l’exercice',
  view: 'Exercice',
  open: 'Ouvrir l’exercice',
  needsLesson: 'Choisis une leçon, en haut du formulaire.',
  created: 'Exercice créé.',
  next: 'Écrire le suivant',
  delete: 'Supprimer l’exercice',
  deleteWarning:
    'L’exercice, son corrigé et ses ressources seront effacés pour de bon. Si un élève l’a ouvert ou qu’une fiche le contient, désactive plutôt « Publié » : le travail des élèves reste.',
  deleted: 'Exercice supprimé.',
  empty: 'Pas encore d’exercice',
  emptyHint: 'Crée une matière et une leçon, puis colle ton premier énoncé.',
};

export const handout = {
  new: 'Nouvelle fiche',
  edit: 'Modifier la fiche',
  view: 'Fiche',
  delete: 'Supprimer la fiche',
  deleteWarning:
    'La fiche sera effacée pour de bon. Ses exercices et le travail des élèves restent.',
  deleted: 'Fiche supprimée.',
  empty: 'Pas encore de fiche ici',
  placed: 'Pour en changer, retire d’abord les exercices.',
  needsExercise: 'Choisis au moins un exercice pour publier la fiche.',
  unseen: 'Les élèves verront cette fiche dès qu’elle aura un exercice publié dans sa classe.',
  pick: 'Choisir des exercices',
  picked_zero: 'Terminé',
  picked_one: 'Garder {{count}} exercice',
  picked_other: 'Garder {{count}} exercices',
  none: 'Aucun exercice trouvé en {{place}}.',
  up: 'Monter {{title}}',
  down: 'Descendre {{title}}',
  remove: 'Retirer {{title}}',
  hidden: 'Non publié : les élèves ne le voient pas',
  movedTo: 'Déplacé en {{place}}',
};

export const verify = {
  title: 'Vérifier le corrigé',
  count_one: '{{count}} corrigé à relire',
  count_other: '{{count}} corrigés à relire',
  action: 'Marquer vérifié',
  done: 'Le corrigé est vérifié.',
  changed: 'Le texte a changé depuis que tu l’as ouvert.',
  readAgain: 'Relire',
  empty: 'Aucun corrigé à vérifier',
  emptyHint: 'Les corrigés nouveaux ou modifiés arrivent ici.',
};

export const reports = {
  order: 'Les plus anciens d’abord',
  sentOn: 'Signalé le {{date, datetime(dateStyle: long)}}',
  resolve: 'Résoudre',
  dismiss: 'Écarter',
  resolved: 'Signalement résolu.',
  dismissed: 'Signalement écarté.',
  empty: 'Aucun signalement en attente',
  emptyHint: 'Les problèmes que les élèves signalent arrivent ici.',
};
