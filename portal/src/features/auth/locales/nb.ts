import type { en } from './en';

export const nb: typeof en = {
  email: 'E-post',
  password: 'Passord',
  passwordHint: 'Minst {{length}} tegn.',
  promise: {
    title: 'Månedens kjøregodtgjørelse på få minutter',
    description:
      'Registrer turene på telefonen. Fullfør dem her, legg ved kvitteringene og send rapporten til arbeidsgiveren.',
  },
  signIn: {
    title: 'Logg inn',
    description: 'Bruk samme konto som i appen.',
    forgottenPassword: 'Glemt det? Logg inn med kode.',
    noAccount: 'Ny i Veilogg?',
  },
  register: {
    title: 'Opprett konto',
    description: 'Én konto for både appen og portalen.',
    hasAccount: 'Har du allerede konto?',
  },
  codeSignIn: {
    title: 'Logg inn med kode',
    description: 'Vi sender deg en sekssifret kode på e-post. Etterpå kan du velge nytt passord i Innstillinger.',
    submit: 'Send kode',
    hasPassword: 'Husker du det?',
    usePassword: 'Logg inn med passord',
  },
  code: {
    title: 'Sjekk e-posten din',
    description: 'Skriv inn den sekssifrede koden som ble sendt til {{email}}. En kode gjelder i 10 minutter.',
    label: 'Kode',
    submit: 'Fortsett',
    resend: 'Send ny kode',
    resent: 'En ny kode er på vei.',
    changeEmail: 'Bruk en annen adresse',
  },
};
