export default {
  spa: { label: 'Spa', icon: 'flower', hue: 'blue' },
  salon: { label: 'Salon', icon: 'cut', hue: 'pink' },
  clinic: { label: 'Clinic', icon: 'medkit', hue: 'purple' },
  other: { label: 'Other', icon: 'storefront', hue: 'green' },
};
