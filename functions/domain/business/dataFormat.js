/** The version of the stored records' format. A release that changes the format raises it and migrates. */
export const DATA_FORMAT_VERSION = 2;

export function hasCurrentFormat(business) {
  return business.dataFormatVersion >= DATA_FORMAT_VERSION;
}
