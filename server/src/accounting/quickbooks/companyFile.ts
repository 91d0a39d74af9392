import type { Change } from '../../database/store';
import type { ConnectorRow } from './tables';
import { QBXML_VERSION, type Reply, returned } from './wire/qbxml';
import { children, textAt } from './wire/xml';

/** What the Web Connector says about QuickBooks on a session's first request. */
export interface Greeting {
  /** Its answers about the host, the company and the preferences. */
  replies: Reply[];
  companyFile: string;
  country: string;
  majorVersion: string;
}

function samePath(a: string, b: string): boolean {
  return a.toLowerCase() === b.toLowerCase();
}

/** Binds the link to the first company file that it sees. Returns why this one cannot be used, if it cannot. */
export async function checkCompany({ db }: Change, link: ConnectorRow, greeting: Greeting): Promise<string | null> {
  const { companyFile, country, majorVersion } = greeting;
  if (country && country !== 'US') return `The link works with US editions of QuickBooks only, and this is ${country}.`;
  if (majorVersion && Number(majorVersion) < QBXML_VERSION) return 'The link needs QuickBooks Desktop 2014 or later.';

  const [company] = returned(greeting.replies, 'Company');
  const companyName = textAt(company, 'CompanyName') || link.companyName || '';
  const fileId = children(company, 'DataExtRet').find(
    (field) => textAt(field, 'DataExtName') === 'FileID' && samePath(textAt(field, 'OwnerID'), link.ownerId),
  );
  if (link.companyFile !== null) {
    const agrees = [samePath(companyFile, link.companyFile), companyName === (link.companyName || companyName)];
    const foreign = fileId !== undefined && !samePath(textAt(fileId, 'DataExtValue'), link.fileId);
    if (foreign || !(link.mayMove ? agrees.some(Boolean) : agrees.every(Boolean))) {
      const advice = link.mayMove
        ? 'If both its path and its company name are new, put the old name back for one run.'
        : 'If that file was moved or its company renamed, run "route-sales quickbooks moved".';
      return `This server is linked to ${link.companyName} (${link.companyFile}), but QuickBooks has ${companyName} (${companyFile}) open. Open the linked file. ${advice}`;
    }
  }
  await db.updateTable('quickbooksLink').set({ companyFile, companyName, mayMove: 0 }).execute();
  return null;
}
