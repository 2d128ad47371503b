import type { HelpArticle } from '../help-article';

export const recording: HelpArticle = {
  title: 'Batteri og tillatelser',
  summary: 'Slik får du med hver kilometer.',
  sections: [
    {
      heading: 'Tillatelser',
      paragraphs: ['Veilogg leser posisjonen din bare mellom Start og Stopp. Tillat dette i telefonens innstillinger:'],
      bullets: [
        'Posisjon «Alltid», så registreringen fortsetter når skjermen er av',
        'Nøyaktig posisjon, siden omtrentlig posisjon er for grov til å måle avstand',
        'Varsler, så du får beskjed om en tur du har glemt å stoppe',
      ],
    },
    {
      heading: 'Batteri',
      paragraphs: [
        'GPS tapper batteriet raskere enn vanlig, så lad telefonen på lange turer. Balansert nøyaktighet i Innstillinger leser posisjonen sjeldnere og bruker mindre strøm.',
        'Noen Android-telefoner lukker apper for å spare strøm. Har turene hull, setter du batteribruken til Veilogg til «Ubegrenset». Ikke sveip bort appen under en tur.',
      ],
    },
    {
      heading: 'Tunneler og tapt signal',
      paragraphs: [
        'En strekning uten signal regnes som en rett linje og tegnes stiplet. Var veien lengre, retter du avstanden og oppgir en grunn. Rapporten viser begge tallene.',
      ],
    },
    {
      heading: 'Hvis du glemmer Start eller Stopp',
      paragraphs: [
        'En glemt tur legger du inn manuelt fra kjøreboken. Med autopause på settes turen på pause etter 15 minutter uten bevegelse, og den fortsetter når du kjører videre. Etter en pause på over 2 timer blir videre kjøring en egen tur.',
      ],
    },
  ],
};

export const automation: HelpArticle = {
  title: 'Start med Bluetooth',
  summary: 'La bilen starte og stoppe turene.',
  sections: [
    {
      heading: 'Først, i Veilogg',
      paragraphs: [
        'Slå på «Start og stopp med lenke» i Innstillinger i mobilappen. Da kan alle apper og nettsider som åpner disse lenkene, starte eller stoppe en tur:',
      ],
      bullets: ['veilogg://trip/start', 'veilogg://trip/stop'],
    },
    {
      heading: 'På iPhone',
      steps: [
        'Åpne Snarveier, gå til Automatisering og legg til en ny.',
        'Velg Bluetooth og bilen din, og at automatiseringen skal kjøre umiddelbart ved tilkobling.',
        'Legg til handlingen «Åpne URL-er», og skriv inn startlenken.',
        'Lag én automatisering til for frakobling, med stopplenken.',
      ],
    },
    {
      heading: 'På Android',
      steps: [
        'Bruk en automatiseringsapp som kan åpne lenker, for eksempel MacroDroid eller Tasker.',
        'Som utløser velger du at bilens Bluetooth kobles til.',
        'Som handling åpner du startlenken.',
        'Lag én regel til for frakobling, med stopplenken.',
      ],
    },
    {
      heading: 'Greit å vite',
      paragraphs: [
        'Lenken åpner Veilogg, så telefonen kan be deg låse den opp først. Prøv én gang mens du står parkert.',
        'Du kan også holde fingeren på appikonet for å starte eller stoppe en tur.',
      ],
    },
  ],
};
