import { COUNTRIES } from './countries.js';

// No surname here belongs to a scripted player, so tests can find those by surname.
const NAMES_BY_COUNTRY = {
  poland: {
    firstNames: 'Jakub Kacper Mateusz Piotr Szymon Bartosz Michał Dawid',
    surnames: 'Zieliński Mazur Krawczyk Pawlak Sikora Baran Dudek Wróbel Górski Ostrowski',
  },
  england: {
    firstNames: 'Harry Oliver Callum Lewis Jamie Connor Ethan Alfie',
    surnames: 'Whitaker Holloway Barnes Fletcher Ashworth Pearce Sutton Radley Hartley Mercer',
  },
  romania: {
    firstNames: 'Andrei Mihai Vlad Ionuț Florin Răzvan Cosmin Sorin',
    surnames: 'Munteanu Dobre Stoica Ungureanu Lazăr Neagu Voicu Oprea Tudose Manole',
  },
  italy: {
    firstNames: 'Lorenzo Davide Andrea Simone Federico Nicolò Pietro Elia',
    surnames: 'Gallo Rinaldi Caruso Ferraro Santoro Marchetti Serra Bellini Fabbri Vitale',
  },
  netherlands: {
    firstNames: 'Daan Sem Thijs Ruben Jesse Bram Niels Joris',
    surnames: 'Bakker Smit Mulder Dekker Brouwer Kuipers Hoekstra Veenstra Postma Willems',
  },
  germany: {
    firstNames: 'Leon Finn Niklas Moritz Tobias Florian Jannik Till',
    surnames: 'Krüger Vogel Hartmann Lehmann Seidel Winkler Böhm Engel Kessler Roth',
  },
  france: {
    firstNames: 'Théo Mathis Antoine Rémi Bastien Jules Maxime Yanis',
    surnames: 'Girard Lemaire Perrin Marchand Renaud Collet Barbier Roussel Carpentier Joly',
  },
  spain: {
    firstNames: 'Álvaro Sergio Iker Pablo Adrián Marcos Unai Raúl',
    surnames: 'Navarro Molina Cabrera Iglesias Pastor Lozano Herrero Vidal Soler Crespo',
  },
  brazil: {
    firstNames: 'Thiago Caio Gustavo Vinícius Renan Igor Murilo Davi',
    surnames: 'Barbosa Teixeira Nogueira Cardoso Pacheco Freitas Moraes Batista Rezende Farias',
  },
  sweden: {
    firstNames: 'Elias Oskar Viktor Axel Linus Albin Nils Filip',
    surnames: 'Sandberg Nyström Holm Ekdal Sjöberg Wallin Hedlund Norén Åberg Dahl',
  },
  nigeria: {
    firstNames: 'Chidi Emeka Tunde Kelechi Femi Ikenna Segun Uche',
    surnames: 'Balogun Nwosu Afolabi Obi Lawal Chukwu Ojo Danjuma Okeke Bello',
  },
  turkey: {
    firstNames: 'Burak Kerem Mert Arda Ozan Deniz Yusuf Onur',
    surnames: 'Aydın Çelik Koç Şahin Polat Güneş Erdem Aksoy Tekin Bulut',
  },
};

/** A first name, a surname and the country that they belong to. */
export function createRandomIdentity(random) {
  const [countryKey, { firstNames, surnames }] = random.pickItem(Object.entries(NAMES_BY_COUNTRY));
  return {
    firstName: random.pickItem(firstNames.split(' ')),
    surname: random.pickItem(surnames.split(' ')),
    country: COUNTRIES[countryKey],
  };
}
