export const spreadsheetMimes = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

export type SpreadsheetFormat = keyof typeof spreadsheetMimes;
