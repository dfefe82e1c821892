export const form = {
  unsaved: 'Modifications non enregistrées',
  blank: 'Pas encore enregistré',
  upToDate: 'Tout est enregistré',
  invalid: 'Corrige les champs en rouge avant d’enregistrer.',
  savedPublished: 'Enregistré et publié.',
  savedHidden: 'Enregistré, sans être publié.',
  savedSolution: 'Corrigé enregistré.',
  preview: 'Ce que voit l’élève',
  previewHint: 'L’aperçu suit ce que tu écris.',
  untitled: 'Sans titre',
  discard: 'Abandonner les modifications',
  discardWarning: 'Ce que tu as écrit depuis le dernier enregistrement sera effacé.',
  confirmDiscard: 'Abandonner',
  confirmDelete: 'Supprimer',
};

export const lock = {
  colleague:
    'C’est le travail d’un collègue : tu peux le lire, mais seul son auteur peut le modifier.',
  unowned:
    'Ce contenu n’a plus d’auteur. Pour le modifier, demande à l’équipe Leerna de te le confier.',
};

export const newer = {
  notice: 'Une autre version a été enregistrée ailleurs. Ton texte est gardé.',
  show: 'Comparer',
  title: 'La version enregistrée',
  hint: 'Voici ce qui a été enregistré pendant que tu écrivais. Une seule des deux versions restera.',
  keepMine: 'Garder mon texte',
  take: 'Prendre cette version',
  kept: 'Enregistre pour remplacer l’autre version.',
};

export const tabs = {
  statement: 'Énoncé',
  solution: 'Corrigé',
  resources: 'Ressources',
};

export const fields = {
  subject: 'Matière',
  grade: 'Classe',
  lesson: 'Leçon',
  choose: 'Choisir',
  title: 'Titre',
  position: 'Position',
  positionHint: 'Le plus petit nombre vient en premier.',
  published: 'Publié',
  relevance: 'Pertinence',
  outOf: '{{value}} sur {{limits.relevance.max}}',
  unlockMinutes: 'Corrigé après',
  status: 'État du corrigé',
  statementPlaceholder: 'Colle ou écris l’énoncé. Une formule s’écrit $x^2$.',
  instructionsPlaceholder: 'Par exemple : sans calculatrice, justifie chaque étape.',
  solutionPlaceholder: 'Colle ou écris le corrigé, avec les numéros de l’énoncé : 1), 2)…',
  introPlaceholder: 'Ce que la fiche fait réviser, et l’essentiel à retenir.',
};

export const statuses = {
  draft: 'Brouillon',
  pending: 'À vérifier',
  verified: 'Vérifié',
};

export const statusHints = {
  draft: 'Les élèves ne le lisent pas : ils voient « Corrigé en préparation ».',
  pending: 'Les élèves le lisent avec la mention « Pas encore vérifié ».',
  verified: 'Les élèves le lisent avec la mention « Vérifié ».',
};

export const verdict = {
  willBeVoided: 'Avec ce changement, le corrigé sera de nouveau à vérifier.',
  pending: 'Le corrigé attend sa vérification.',
  draft: 'Ce corrigé est un brouillon : son auteur doit d’abord le passer à « À vérifier ».',
  given: 'Vérifié le {{date, datetime(dateStyle: long)}}.',
};

export const resource = {
  none: 'Aucune ressource. Un PDF, un lien ou une vidéo peut aider l’élève ; c’est facultatif.',
  numbered: 'Ressource {{number}}',
  type: 'Type',
  url: 'Adresse',
  add: 'Ajouter une ressource',
  remove: 'Retirer la ressource {{number}}',
};

export const tools = {
  title: 'Insérer',
  fraction: 'Fraction',
  root: 'Racine carrée',
  power: 'Puissance',
  vector: 'Vecteur',
  limit: 'Limite',
  chemistry: 'Formule chimique',
  table: 'Tableau',
  variationTable: 'Tableau de variations',
  figure: 'Figure',
  sending: 'Envoi…',
  caption: 'Figure',
  unreadable: 'Ce fichier ne s’affiche pas. Choisis une image SVG, PNG ou JPEG.',
  tooHeavy: 'Ce dessin est trop lourd. Exporte-le en PNG : il sera réduit.',
};

export const findings = {
  sound_one: 'La formule s’affiche correctement.',
  sound_other: 'Les {{count}} formules s’affichent correctement.',
  line: 'Ligne {{line}} :',
  show: 'Voir',
  problems_one: '{{count}} problème à corriger avant que les élèves voient ce texte.',
  problems_other: '{{count}} problèmes à corriger avant que les élèves voient ce texte.',
  saveAsDraft: 'Pour l’enregistrer sans le corriger tout de suite, choisis « Brouillon ».',
  steps_one:
    'L’élève voit tout d’un coup. Numérote 1), 2)… pour qu’il avance question par question.',
  steps_other: 'L’élève ouvre les {{count}} questions une à une.',
};

export const crib = {
  title: 'Aide-mémoire',
  hint: 'Ce que tu écris, puis ce que l’élève voit.',
  formulas: '### Une formule dans la phrase',
  centred: '### Une formule centrée',
  sciences: '### Unités et chimie',
  text: '### Gras et italique',
  questions:
    '### Questions\nCommence la ligne par `1)`, `2)`, puis `a)`, `b)`. Le corrigé s’ouvre numéro par numéro.',
};
