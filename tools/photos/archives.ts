/** A photo archive and what it asks of those who download from it. */
export interface Archive {
  name: string;
  /** The only hosts that are contacted for its photos, also after a redirect. */
  hosts: string[];
  downloadsAtOnce: number;
  /** The least time between two requests, and the first wait before a retry. */
  intervalMs: number;
  bytesPerHour?: number;
  /** It requires an email or web address in the User-Agent. */
  needsContact?: boolean;
  /** Its addresses are published as http, which is used only where https gets no answer. */
  tryHttps?: boolean;
}

const ONE_A_SECOND = { downloadsAtOnce: 1, intervalMs: 1000 };

export const ARCHIVES: Archive[] = [
  {
    name: 'iNaturalist',
    // Never add static.inaturalist.org: the photos there are not openly licensed.
    hosts: ['inaturalist-open-data.s3.amazonaws.com'],
    downloadsAtOnce: 4,
    intervalMs: 250,
    bytesPerHour: 4.5e9,
  },
  {
    name: 'Wikimedia Commons',
    hosts: ['commons.wikimedia.org', 'upload.wikimedia.org', 'thumb.wikimedia.org'],
    downloadsAtOnce: 2,
    intervalMs: 500,
    needsContact: true,
  },
  { name: 'Bioimages', hosts: ['bioimages.vanderbilt.edu'], tryHttps: true, ...ONE_A_SECOND },
  { name: 'USDA PLANTS', hosts: ['plants.sc.egov.usda.gov', 'plants.usda.gov'], ...ONE_A_SECOND },
];

export const serves = ({ hosts }: Archive, address: string): boolean =>
  URL.canParse(address) && hosts.includes(new URL(address).host);
