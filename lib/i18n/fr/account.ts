export const signIn = {
  title: 'Connexion',
  tagline: 'Cherche d’abord.\nLe corrigé vient ensuite.',
  byEmail: 'E-mail',
  byPhone: 'Téléphone',
  email: 'Adresse e-mail',
  password: 'Mot de passe',
  showPassword: 'Afficher ce que tu écris',
  hidePassword: 'Masquer ce que tu écris',
  forgot: 'Mot de passe oublié ?',
  resetSent:
    'Si {{email}} a un compte, un lien pour changer le mot de passe vient d’y être envoyé.',
  firstVisit: 'Première visite ? Ton compte sera créé.',
  country: 'Pays',
  number: 'Numéro de téléphone',
  numberHint: 'Tu recevras un code par SMS.',
  code: 'Code reçu par SMS',
  codeSent: 'Envoyé au {{number}}. Valable {{limits.phoneCode.minutesValid}} minutes.',
  resend: 'Renvoyer le code',
  resendIn: 'Nouveau code dans {{time}}',
  changeNumber: 'Changer de numéro',
  useEmail: 'Utiliser l’e-mail',
};

export const countries = {
  SN: 'Sénégal',
  CI: 'Côte d’Ivoire',
  BJ: 'Bénin',
  BF: 'Burkina Faso',
  GN: 'Guinée',
  ML: 'Mali',
  MR: 'Mauritanie',
  NE: 'Niger',
  TG: 'Togo',
  CM: 'Cameroun',
  CF: 'Centrafrique',
  TD: 'Tchad',
  CG: 'Congo',
  CD: 'RD Congo',
  GA: 'Gabon',
  BI: 'Burundi',
  DJ: 'Djibouti',
  KM: 'Comores',
  MG: 'Madagascar',
  MA: 'Maroc',
  DZ: 'Algérie',
  TN: 'Tunisie',
  HT: 'Haïti',
  FR: 'France',
};

export const setup = {
  title: 'Faisons connaissance',
  subtitle: 'Tu verras les exercices de ta classe.',
  name: 'Ton prénom',
  grade: 'Ta classe',
  track: 'Ta série',
  chooseTrack: 'Choisir',
  changeLater: 'Tu pourras tout changer dans ton profil.',
  start: 'C’est parti',
  notYou: 'Ce n’est pas toi ?',
};

export const profile = {
  title: 'Profil',
  edit: 'Modifier',
  editTitle: 'Ton profil',
  workStays: 'Si tu changes de classe, tout ton travail est gardé.',
  saved: 'Profil enregistré.',
  leave: {
    title: 'Quitter sans enregistrer ?',
    warning: 'Tes changements seront perdus.',
    stay: 'Rester',
    confirm: 'Quitter quand même',
  },
  done_one: 'exercice terminé',
  done_other: 'exercices terminés',
  unlocked_one: 'corrigé débloqué',
  unlocked_other: 'corrigés débloqués',
  console: 'Espace éditeur',
  help: 'Besoin d’aide ?',
  whatsApp: 'WhatsApp',
  email: 'E-mail',
  website: 'Site web',
  noAppFor: 'Aucune application ne peut l’ouvrir. Tu nous trouveras ici : {{address}}',
  account: 'Ton compte',
  signOut: 'Se déconnecter',
  signOutOffline: 'Tu es hors ligne : il te faudra du réseau pour te reconnecter.',
  signOutUnsent:
    'Une partie de ton travail n’est pas encore envoyée. Elle reste sur ce téléphone et partira à ta prochaine connexion.',
  signOutAnyway: 'Me déconnecter quand même',
};

export const deletion = {
  title: 'Supprimer mes données',
  warning:
    'Ton compte, ton temps de travail, tes corrigés et tes « J’aime » seront effacés. C’est définitif.',
  prompt: 'Écris SUPPRIMER pour confirmer',
  confirm: 'Supprimer définitivement',
  done: 'Tes données ont été supprimées.',
};

export const privacy = {
  title: 'Tes données',
  account: {
    title: 'Ton compte',
    text: 'Ton adresse e-mail ou ton numéro, ton prénom, ta classe et ta série. Ni les autres élèves ni les éditeurs ne les voient.',
  },
  work: {
    title: 'Ton travail',
    text: 'Les exercices ouverts, le temps passé, ce que tu as terminé, aimé, partagé ou signalé. Les autres ne voient que des totaux, et les éditeurs lisent tes signalements sans ton nom.',
  },
  phone: {
    title: 'Sur ce téléphone',
    text: 'Ce que tu as déjà ouvert, pour travailler hors ligne. Un autre élève qui se connecte ici ne le voit pas.',
  },
  crashes: {
    title: 'En cas de panne',
    text: 'Un rapport technique peut nous parvenir, sans ton nom ni rien de ce que tu as écrit.',
  },
  erase: {
    title: 'Tout effacer',
    text: 'Dans ton profil, choisis « Supprimer mes données ». Il ne reste alors que les totaux et tes signalements, sans lien avec toi.',
  },
};
