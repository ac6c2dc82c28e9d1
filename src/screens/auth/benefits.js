export default [
  { icon: 'calendar', hue: 'blue', title: 'Book in seconds', caption: 'One live calendar for the whole team.' },
  { icon: 'cart', hue: 'pink', title: 'Take any payment', caption: 'Courses, prepaid cards, vouchers and debt.' },
  { icon: 'bar-chart', hue: 'green', title: 'Books that add up', caption: 'Cash, stock and pay follow every sale.' },
];
