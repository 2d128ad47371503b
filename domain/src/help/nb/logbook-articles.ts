import type { HelpArticle } from '../help-article';

export const monthlyReport: HelpArticle = {
  title: 'Fra tur til rapport',
  summary: 'Hele måneden på noen minutter.',
  sections: [
    {
      heading: 'Når du kjører',
      steps: [
        'Trykk Start i mobilappen før du kjører, og Stopp når du er fremme.',
        'Velg Jobb eller Privat, skriv formålet og lagre. Har du ikke tid, går du bare tilbake. Turen venter som Ufullstendig.',
        'Lagre steder du besøker ofte, som favoritter. Da fylles formålet ut neste gang.',
      ],
    },
    {
      heading: 'Én gang i måneden',
      steps: [
        'Åpne turene til gjennomgang. Veilogg foreslår formål og bompenger ut fra tidligere turer. Se over, og bekreft.',
        'Åpne Rapporter, og rett det som står oppført der. Ufullstendige turer blir ikke med.',
        'Lag rapporten og send den. Mottakeren får en PDF og en CSV-fil, og trenger ingen konto.',
      ],
    },
  ],
};

export const tolls: HelpArticle = {
  title: 'Bompenger og ferje',
  summary: 'Hva som foreslås, og hva du sjekker.',
  sections: [
    {
      heading: 'Bompenger',
      paragraphs: [
        'Veilogg foreslår bomstasjonene du passerte. Appen er ikke koblet til bombrikken din, så du oppgir selv hva du betalte. Med AutoPASS-avtale eller elbil er det ofte mindre enn listeprisen. Neste gang velger du beløpet du betalte sist, med ett trykk.',
        'I noen bomringer er flere passeringer innen en time gratis. Det kalles timesregelen, og Veilogg foreslår da 0 som beløp.',
      ],
    },
    {
      heading: 'Ferje',
      paragraphs: [
        'Strekningen om bord er ikke kjøring, så den trekkes fra turen, også når ferjen er gratis. Rapporten viser begge avstandene. Før billetten som utlegg, med bilde av kvitteringen.',
      ],
    },
  ],
};
