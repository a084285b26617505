export const EXPORT_README = `Your Child Care Companion export

account.json holds your account and your signed-in devices.

Each child has a folder with the parts of their record that you can see:

- The .csv files open in Excel, Numbers or Google Sheets. Times are in the child's time zone.
  Text that starts with =, +, - or @ has an apostrophe in front, so that it isn't run as a formula.
- doses.csv lists the doses that someone recorded. A dose that nobody recorded has no row.
- medications.csv lists current and past medications. medication-stops.csv says when one was
  stopped. In medication-schedules.csv, of two rows for one medication and date, the one that was
  entered last applies.
- The vault folder holds the documents.
- The json folder holds every field, unchanged, for use in other software. Times are in UTC.

These files are not encrypted. Keep them somewhere private.
`;

export const MISSING_FILE_NOTICE = `We couldn't find this document's file, so it is not in this export.
Export again later. If it is still missing, contact us before you delete anything.
`;
