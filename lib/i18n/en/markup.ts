export const markup = {
  enlargeFigure: 'Enlarge the figure',
  closeFigure: 'Close the figure',
  figure: 'Figure',
  zoomHint: 'Tap the figure to zoom.',
  figureLoading: 'Loading the figure…',
  figureOffline: 'This figure needs a connection.',
  figureMissing: 'Figure unavailable.',
  linkFailed: 'This link could not be opened.',
  question: 'Question',
  unavailable: 'The text could not be shown. Check your connection.',
  retry: 'Try again',
};
