import type { FailureKind, Refusal } from '@/core/failure';

export const common = {
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  continue: 'Continuer',
  save: 'Enregistrer',
  retry: 'Réessayer',
  loading: 'Chargement',
  goHome: 'Retour à l’accueil',
  offline: 'Hors ligne. Ton travail sera envoyé plus tard.',
  slow: 'Le réseau est lent. On essaie toujours…',
  needsConnection: 'Cette page a besoin d’une connexion',
  needsConnectionHint: 'Elle s’affichera dès que le réseau reviendra.',
  loadFailed: 'Cette page n’a pas pu s’afficher',
  notFound: 'Page introuvable',
  notFoundHint: 'Le lien est peut-être incomplet.',
  crashed: 'Leerna a rencontré un problème',
  crashedHint: 'Ton travail est bien gardé sur ce téléphone.',
};

export const failure = {
  unreachable: 'Pas de connexion. Vérifie ton réseau.',
  'not-allowed': 'Action non autorisée.',
  'signed-out': 'Ta session a expiré. Reconnecte-toi.',
  'not-found': 'Ce contenu n’est plus disponible.',
  refused: 'Cette demande a été refusée.',
  unexpected: 'Un problème est survenu de notre côté.',
  'invalid-input': 'Une information n’est pas valide. Vérifie ta saisie.',
  'wrong-password': 'Mot de passe incorrect pour cette adresse.',
  'weak-password': 'Ce mot de passe est trop faible.',
  'too-many-tries': 'Trop d’essais. Attends quelques minutes.',
  'account-disabled': 'Ce compte est désactivé. Contacte l’assistance.',
  'report-limit':
    'Tu as déjà envoyé {{limits.reportsPerDay}} signalements aujourd’hui. Reviens demain.',
  'report-already-open': 'Tu as déjà signalé cet exercice. Nous nous en occupons.',
  'newer-version': 'Une version plus récente a été enregistrée entre-temps.',
  'markup-problems': 'Corrige les problèmes du texte avant de le montrer aux élèves.',
  'unknown-lesson': 'Cette leçon n’existe plus. Choisis-en une autre.',
  'in-use': 'Suppression impossible : des élèves ou d’autres contenus en dépendent.',
  'phone-invalid': 'Ce n’est pas un numéro de portable. Vérifie le pays et les chiffres.',
  'phone-country': 'Nous n’envoyons pas encore de SMS dans ce pays.',
  'sms-too-soon': 'Un code vient d’être envoyé. Attends une minute pour en demander un autre.',
  'sms-limit': 'Trop de codes demandés. Réessaie dans une heure.',
  'sms-unavailable': 'Nous ne pouvons pas envoyer de SMS pour le moment.',
  'code-wrong': 'Ce n’est pas le bon code.',
  'code-expired': 'Ce code n’est plus valable. Demandes-en un nouveau.',
} satisfies Record<FailureKind | Refusal, string>;

/** By the message of a schema's issue. */
export const validation = {
  invalid: 'Cette valeur n’est pas valide.',
  required: 'Ce champ est obligatoire.',
  email: 'Écris une adresse complète, comme awa@exemple.com.',
  passwordLength:
    'Le mot de passe doit avoir de {{limits.passwordLength.min}} à {{limits.passwordLength.max}} caractères.',
  weakPassword:
    'Mot de passe incorrect, ou trop court pour un nouveau compte : {{limits.passwordLength.min}} caractères au moins.',
  wrongPassword: 'Vérifie-le, ou demande un lien pour en changer.',
  code: 'Le code a {{limits.phoneCode.digits}} chiffres.',
  nameLength:
    'Ton prénom doit avoir de {{limits.nameLength.min}} à {{limits.nameLength.max}} caractères.',
  nameLetters: 'Ton prénom doit contenir des lettres.',
  grade: 'Choisis une classe.',
  track: 'Choisis une série.',
  reason: 'Choisis un motif.',
  commentLength: 'Le commentaire est limité à {{limits.commentLength}} caractères.',
  searchLength: 'La recherche est limitée à {{limits.searchLength}} caractères.',
  titleLength: 'Le titre est limité à {{limits.titleLength}} caractères.',
  markupLength: 'Le texte est limité à {{limits.markupLength}} caractères.',
  holdsSolution:
    'Une ligne comme « Corrigé » ou « Solution » semble ouvrir le corrigé. Déplace-le dans l’onglet Corrigé.',
  position: 'Écris un nombre entier de {{limits.position.min}} à {{limits.position.max}}.',
  relevance: 'Choisis une pertinence de {{limits.relevance.min}} à {{limits.relevance.max}}.',
  unlockMinutes:
    'Écris un nombre entier de minutes, de {{limits.unlockMinutes.min}} à {{limits.unlockMinutes.max}}.',
  https: 'Écris une adresse complète, qui commence par https://.',
  resources: 'Un exercice a au plus {{limits.resourcesPerExercise}} ressources.',
  handoutExercises: 'Une fiche a au plus {{limits.exercisesPerHandout}} exercices.',
  figureSize: 'Cette image est trop lourde.',
  figureType: 'Choisis une image SVG, PNG ou JPEG.',
};

export const school = {
  grade: { '10': 'Seconde', '11': 'Première', '12': 'Terminale' },
  gradeShort: { '10': '2nde', '11': '1re', '12': 'Tle' },
  subject: { math: 'Mathématiques', physics: 'Physique', chemistry: 'Chimie' },
  track: {
    science: 'Scientifique',
    literature: 'Littéraire',
    economics: 'Économique et sociale',
    technical: 'Technique',
    other: 'Autre',
  },
  series: {
    science: 'S1, S2, C, D, TSE, TSExp, SM, SE',
    literature: 'L1, L’, A, A1, A2, A4, TLL',
    economics: 'L2, STEG, B, G, TSECO, TSS, SS',
    technical: 'S3, S4, S5, T, E, F, STI',
    other: 'Toutes les leçons',
  },
  complexity: { easy: 'Facile', medium: 'Moyen', hard: 'Difficile', advanced: 'Avancé' },
  answerKey: { verified: 'Vérifié', pending: 'Pas encore vérifié', none: 'Sans corrigé' },
};
