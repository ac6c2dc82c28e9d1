// Who may run each case of inputs/. This repeats the access table of docs/architecture.md as literals, and must not
// be derived from functions/. `doctor` is a second practitioner, so it also stands for the first one's colleague.
export const MEMBER_ALIASES = ['owner', 'manager', 'practitioner', 'doctor'];

const OWNER = ['owner'];
const OWNER_AND_MANAGER = ['owner', 'manager'];
const DOCTOR = ['doctor'];
const ALL_BUT_COLLEAGUE = ['owner', 'manager', 'practitioner'];

/** The cases that a read-only business refuses. */
const REFUSED_AFTER_EXPIRY = {
  'saveAppointment: new': ALL_BUT_COLLEAGUE,
  'saveAppointment: edit': ALL_BUT_COLLEAGUE,
  'saveAppointment: from the waitlist': OWNER_AND_MANAGER,
  setAppointmentStatus: ALL_BUT_COLLEAGUE,
  recordConsumables: ALL_BUT_COLLEAGUE,
  undoAppointmentStatus: OWNER_AND_MANAGER,
  reassignAppointments: OWNER_AND_MANAGER,
  saveWaitlistEntry: OWNER_AND_MANAGER,
  deleteWaitlistEntry: OWNER_AND_MANAGER,
  saveWorkingHours: OWNER_AND_MANAGER,
  saveTimeOff: OWNER_AND_MANAGER,
  deleteTimeOff: OWNER_AND_MANAGER,

  'saveCustomer: new': MEMBER_ALIASES,
  'saveCustomer: edit': OWNER_AND_MANAGER,
  deleteCustomer: OWNER_AND_MANAGER,
  mergeCustomers: OWNER,

  checkout: OWNER_AND_MANAGER,
  parkCart: OWNER_AND_MANAGER,
  deleteParkedCart: OWNER_AND_MANAGER,
  emailReceipt: OWNER_AND_MANAGER,
  voidInvoice: OWNER_AND_MANAGER,
  refundInvoice: OWNER_AND_MANAGER,
  correctPerformer: OWNER_AND_MANAGER,
  correctPaymentMethod: OWNER_AND_MANAGER,
  correctCollectionMethod: OWNER_AND_MANAGER,
  collectDebt: OWNER_AND_MANAGER,
  writeOffDebt: OWNER,
  extendCard: OWNER_AND_MANAGER,
  transferCard: OWNER_AND_MANAGER,
  cancelCard: OWNER_AND_MANAGER,
  'saveCardTemplate: course': OWNER_AND_MANAGER,
  'saveCardTemplate: prepaid': OWNER_AND_MANAGER,
  saveVoucher: OWNER_AND_MANAGER,

  addCashEntry: OWNER_AND_MANAGER,
  correctCashEntry: OWNER_AND_MANAGER,
  transferCash: OWNER_AND_MANAGER,
  correctCashTransfer: OWNER_AND_MANAGER,
  saveOpeningBalances: OWNER_AND_MANAGER,
  saveRecurringEntry: OWNER_AND_MANAGER,
  postRecurringEntry: OWNER_AND_MANAGER,
  skipRecurringEntry: OWNER_AND_MANAGER,
  deleteRecurringEntry: OWNER_AND_MANAGER,
  closeDay: OWNER_AND_MANAGER,
  saveCashCategory: OWNER,

  saveService: OWNER,
  saveRoom: OWNER,
  deleteRoom: OWNER,
  saveProduct: OWNER_AND_MANAGER,
  removeProduct: OWNER_AND_MANAGER,
  receiveStock: OWNER_AND_MANAGER,
  voidDelivery: OWNER_AND_MANAGER,
  adjustStock: OWNER_AND_MANAGER,
  countStock: OWNER_AND_MANAGER,

  saveCampaign: OWNER_AND_MANAGER,
  deleteCampaign: OWNER_AND_MANAGER,
  stopCampaign: OWNER_AND_MANAGER,
  sendTestMessage: OWNER_AND_MANAGER,

  'saveStaff: new': OWNER,
  'saveStaff: own promotion': OWNER,
  inviteStaff: OWNER,
  'recordClockEvent: the manager clocks in': ['manager'],
  'saveTimeEntry: correction': OWNER,
  removeTimeEntry: OWNER,
  addPayAdjustment: OWNER,
  reversePayAdjustment: OWNER,
  payPayroll: OWNER,

  startImport: OWNER,
  'importRows: customers': OWNER,
  'importRows: services': OWNER,
  'importRows: products': OWNER,
  'importRows: courses': OWNER,
  'importRows: prepaid cards': OWNER,
  undoImport: OWNER,

  'savePractitionerProfile: own description': ['owner', 'practitioner'],
  'savePractitionerProfile: own services': OWNER,
  'savePractitionerProfile: own license': OWNER,
  signConsent: ['owner', 'manager', 'doctor'],
  saveChart: DOCTOR,
  'saveVisitNote: of a visit': DOCTOR,
  'saveVisitNote: without a visit': DOCTOR,
  'signVisitNote: of a visit': DOCTOR,
  'signVisitNote: without a visit': DOCTOR,
  'discardVisitNote: of a visit': DOCTOR,
  'discardVisitNote: without a visit': DOCTOR,
  amendVisitNote: DOCTOR,
};

/** Reading and exporting, settings, taking away access, and settling what was under way at the expiry. */
export const ACCEPTED_AFTER_EXPIRY = {
  getServerTime: MEMBER_ALIASES,
  migrateBusiness: MEMBER_ALIASES,
  findFirstAvailable: ALL_BUT_COLLEAGUE,
  previewVoidInvoice: OWNER_AND_MANAGER,
  previewRefundInvoice: OWNER_AND_MANAGER,
  previewCorrectPerformer: OWNER_AND_MANAGER,
  previewCorrectPaymentMethod: OWNER_AND_MANAGER,
  previewCorrectCollectionMethod: OWNER_AND_MANAGER,
  previewAudience: OWNER_AND_MANAGER,
  getMessagingStatus: OWNER_AND_MANAGER,
  'getPayroll: of everyone': OWNER,
  'getPayroll: of the practitioner': ['owner', 'practitioner'],
  getChart: ['owner', 'doctor'],
  'getVisitNote: of a visit': DOCTOR,
  'getVisitNote: without a visit': DOCTOR,
  getTreatmentRegister: DOCTOR,
  listDraftNotes: DOCTOR,
  exportRecords: OWNER,
  checkBooks: OWNER,

  saveBusiness: OWNER,
  'saveStaff: deactivation': OWNER,
  withdrawInvitation: OWNER,

  resolveCheckout: OWNER_AND_MANAGER,
  'recordClockEvent: the doctor clocked in earlier': DOCTOR,
  'recordClockEvent: the practitioner clocks out': ['practitioner'],
  'saveTimeEntry: closing an open shift': OWNER,
};

export const ALLOWED_ALIASES_BY_CASE = { ...REFUSED_AFTER_EXPIRY, ...ACCEPTED_AFTER_EXPIRY };
