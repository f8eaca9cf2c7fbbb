import type { FileRefusal } from './types';

export const MAX_STATEMENT_BYTES = 10 * 1024 * 1024;
export const MAX_STATEMENT_ROW_COUNT = 100_000;

const DOWNLOAD_ADVICE = 'Download the statement from your bank again and choose CSV.';
const SHORTER_PERIOD_ADVICE = 'Download a shorter period, and import each period in turn.';

function createUnreadableRefusal(detail: string): FileRefusal {
  return { message: "This file isn't a readable CSV statement.", detail };
}

export const TOO_LARGE_REFUSAL: FileRefusal = {
  message: 'This file is larger than 10 MB.',
  detail: `Wagter reads statements of up to 10 MB. ${SHORTER_PERIOD_ADVICE}`,
};

export const TOO_MANY_ROWS_REFUSAL: FileRefusal = {
  message: 'This file has more than 100,000 rows.',
  detail: `Wagter reads statements of up to 100,000 rows. ${SHORTER_PERIOD_ADVICE}`,
};

export const READ_FAILURE_REFUSAL = createUnreadableRefusal(
  'The file could not be opened. Save it to this device, then choose it again.',
);

export const EMPTY_REFUSAL = createUnreadableRefusal(`The file is empty. ${DOWNLOAD_ADVICE}`);

export const HEADER_ONLY_REFUSAL = createUnreadableRefusal(
  'It has column headings but no transactions. Download a period that has transactions.',
);

export const PDF_REFUSAL = createUnreadableRefusal(`It is a PDF. ${DOWNLOAD_ADVICE}`);

export const EXCEL_REFUSAL = createUnreadableRefusal(
  'It is an Excel workbook. Open it, save it as CSV, then choose that file.',
);

export const ZIP_REFUSAL = createUnreadableRefusal(
  'It is a ZIP archive. Unzip it in your Files app, then choose the CSV file inside.',
);

export const OFX_REFUSAL = createUnreadableRefusal(`It is an OFX or QIF file. ${DOWNLOAD_ADVICE}`);

export const MARKUP_REFUSAL = createUnreadableRefusal(
  `It is a web page or an XML file. ${DOWNLOAD_ADVICE}`,
);

export const JSON_REFUSAL = createUnreadableRefusal(`It is a JSON file. ${DOWNLOAD_ADVICE}`);

export const BINARY_REFUSAL = createUnreadableRefusal(
  `It is a picture or another file that isn't text. ${DOWNLOAD_ADVICE}`,
);

export const NOT_A_TABLE_REFUSAL = createUnreadableRefusal(
  `Its text isn't arranged in rows and columns. ${DOWNLOAD_ADVICE}`,
);
