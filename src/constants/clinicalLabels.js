// Screens and printed documents list these fields in this order.

export const CHART_FIELD_LABELS = {
  allergies: 'Allergies',
  medicines: 'Medicines',
  conditions: 'Conditions',
  contraindications: 'Contraindications',
};

export const NOTE_FIELD_LABELS = {
  findings: 'Findings',
  diagnosis: 'Diagnosis',
  procedure: 'Procedure',
  site: 'Site',
  dose: 'Dose or device settings',
  product: 'Product',
  lot: 'Lot',
  adverseEvents: 'Adverse events',
  aftercare: 'Aftercare',
};
