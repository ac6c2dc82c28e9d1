rules_version = '2';

// Clients write only their own users/{uid}. A business owns everything under businesses/{id}, and the server
// writes there for its staff. A collection that is not listed here, such as charts, is closed to all clients.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid} {
      function isValidPreferences(data) {
        return data.keys().hasOnly(['receiptPaper', 'calendarView'])
          && data.get('receiptPaper', 'a4') in ['a4', '80mm', '58mm']
          && data.get('calendarView', 'day') in ['day', 'week'];
      }

      allow get, delete: if request.auth != null && request.auth.uid == uid;
      allow create, update: if request.auth != null && request.auth.uid == uid
        && isValidPreferences(request.resource.data);
    }

    match /businesses/{businessId} {
      function getCaller() {
        return get(/databases/$(database)/documents/businesses/$(businessId)/staff/$(request.auth.token.staffId)).data;
      }

      // Both the token and the live staff record must qualify, so a removal or demotion applies immediately.
      function hasRole(roles) {
        return request.auth != null
          && request.auth.token.get('businessId', null) == businessId
          && request.auth.token.role in roles
          && getCaller().role in roles
          && getCaller().active == true
          && getCaller().userId == request.auth.uid;
      }

      function isMember() {
        return hasRole(['owner', 'manager', 'practitioner']);
      }

      allow get: if isMember();

      match /{collection}/{id} {
        allow read: if collection in [
          'customerDirectory', 'customers', 'practitionerProfiles', 'products', 'rooms', 'services', 'staff',
          'staffSchedules', 'timeOff'
        ] && isMember();

        allow read: if collection in [
          'appointments', 'campaignRecipients', 'campaigns', 'cardMoves', 'cards', 'cardTemplates',
          'cashCategories', 'cashEntries', 'creditNotes', 'customerAccounts', 'dayClosings', 'dayTotals',
          'debtCollections', 'debtMoves', 'deliveries', 'invoices', 'parkedCarts', 'payments', 'recurringEntries',
          'revenueEntries', 'stockCounts', 'stockMoves', 'totals', 'visitMoves', 'vouchers', 'waitlist'
        ] && hasRole(['owner', 'manager']);

        allow read: if collection in [
          'activity', 'chartAccessLog', 'commissions', 'commissionTotals', 'imports', 'payAdjustments', 'payRates',
          'payrolls', 'subscriptionEvents', 'timeEntries', 'timesheets'
        ] && hasRole(['owner']);

        // A member's own records, by their staffId field.
        allow read: if collection in [
          'appointments', 'commissions', 'payAdjustments', 'payrolls', 'timeEntries', 'timesheets'
        ] && isMember() && resource.data.staffId == request.auth.token.staffId;

        // A member's own records, by an id of the form {staffId} or {staffId}_{month}. These may not exist yet.
        allow get: if collection in ['commissionTotals', 'payRates', 'payrolls']
          && isMember() && id.split('_')[0] == request.auth.token.staffId;
      }
    }
  }
}
