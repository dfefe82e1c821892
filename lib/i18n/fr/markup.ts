export const markup = {
  enlargeFigure: 'Agrandir la figure',
  closeFigure: 'Fermer la figure',
  figure: 'Figure',
  zoomHint: 'Touche la figure pour zoomer.',
  figureLoading: 'Chargement de la figure…',
  figureOffline: 'Cette figure a besoin d’une connexion.',
  figureMissing: 'Figure indisponible.',
  linkFailed: 'Ce lien n’a pas pu s’ouvrir.',
  question: 'Question',
  unavailable: 'Le texte n’a pas pu s’afficher. Vérifie ta connexion.',
  retry: 'Réessayer',
};
