import type { Logger } from 'pino';
import type { Config } from './config';
import type { Database } from './database/connection';
import type { Mailer } from './mail/mailer';
import type { PdfPrinter } from './modules/reports/pdf-printer';

/** The resources of one server instance. */
export interface AppContext {
  config: Config;
  database: Database;
  mailer: Mailer;
  pdfPrinter: PdfPrinter;
  logger: Logger;
}
