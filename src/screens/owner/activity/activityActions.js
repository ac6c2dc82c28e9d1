/** How each `action` of the activity log is named and drawn. */
export default {
  void: { label: 'Voids', icon: 'close-circle', hue: 'red' },
  refund: { label: 'Refunds', icon: 'arrow-undo', hue: 'red' },
  override: { label: 'Overrides', icon: 'warning', hue: 'yellow' },
  price: { label: 'Price changes', icon: 'pricetag', hue: 'pink' },
  correction: { label: 'Corrections', icon: 'create', hue: 'orange' },
  write_off: { label: 'Write-offs', icon: 'wallet', hue: 'red' },
  role: { label: 'Roles and access', icon: 'id-card', hue: 'purple' },
  shift: { label: 'Shift changes', icon: 'time', hue: 'orange' },
  payroll: { label: 'Pay', icon: 'cash', hue: 'green' },
  import: { label: 'Imports', icon: 'cloud-upload', hue: 'blue' },
  export: { label: 'Exports', icon: 'download', hue: 'blue' },
  merge: { label: 'Merges', icon: 'git-merge', hue: 'pink' },
  deletion: { label: 'Deletions', icon: 'trash', hue: 'red' },
  settings: { label: 'Settings', icon: 'settings', hue: 'grey' },
};
