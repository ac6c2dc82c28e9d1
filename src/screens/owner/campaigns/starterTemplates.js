// The texts use straight apostrophes: a curly one would more than double the parts of an SMS.
export const STARTER_TEMPLATES = {
  birthday: {
    icon: 'gift',
    name: 'Birthday wishes',
    filter: { birthdayThisMonth: true },
    subject: 'Happy birthday, {first_name}!',
    body: 'Happy birthday month, {first_name}! Everyone at {business} would love to help you celebrate.',
  },
  comeBack: {
    icon: 'heart',
    name: 'We miss you',
    filter: { noVisitDays: 60 },
    subject: 'We miss you at {business}',
    body: "Hi {first_name}, it's been a while! We'd love to see you at {business} again soon.",
  },
  cardEnding: {
    icon: 'hourglass',
    name: 'Use your card',
    filter: { cardEndingDays: 30 },
    subject: 'Your card at {business} ends soon',
    body: "Hi {first_name}, your card at {business} ends soon. Book now to enjoy what's left on it.",
  },
  offer: {
    icon: 'pricetag',
    name: 'Special offer',
    filter: {},
    subject: 'A treat from {business}',
    body: "Hi {first_name}, here's a treat from {business}: show the code {voucher} on your next visit.",
  },
};
