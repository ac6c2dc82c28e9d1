/** Records a licence for the salon's doctor, or for `staffId`. */
export function addLicence(salon, { staffId = salon.staff.doctor.id, expiresAt = '2030-12-31' } = {}) {
  return salon.runCommand('savePractitionerProfile', {
    staffId,
    licence: { number: 'MD-20417', issuer: 'Medical Board', expiresAt },
  });
}
