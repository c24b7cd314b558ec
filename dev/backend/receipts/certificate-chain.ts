import 'reflect-metadata';

import {
  BasicConstraintsExtension,
  Extension,
  type X509Certificate,
  X509CertificateGenerator,
} from '@peculiar/x509';

import { DAY_MS } from '@/domain/clock/durations';
import {
  INTERMEDIATE_MARKER_OID,
  LEAF_MARKER_OID,
} from '@functions/purchases/app-store-certificates';

const YEAR_MS = 365 * DAY_MS;
const ASN1_NULL = new Uint8Array([0x05, 0x00]);

interface CertificateOptions {
  subject: string;
  namedCurve: 'P-256' | 'P-384';
  isAuthority: boolean;
  markerOids: string[];
  notAfter?: Date;
  /** A certificate without an issuer is self-signed. */
  issuer?: CertifiedKey;
}

export interface CertifiedKey {
  certificate: X509Certificate;
  privateKey: CryptoKey;
}

export type CertificateChain = Record<'leaf' | 'intermediate' | 'root', CertifiedKey>;

export type ChainOverrides = Partial<Record<keyof CertificateChain, Partial<CertificateOptions>>>;

async function createCertifiedKey(options: CertificateOptions): Promise<CertifiedKey> {
  const { subject, namedCurve, isAuthority, markerOids, notAfter, issuer } = options;
  const algorithm = { name: 'ECDSA', namedCurve, hash: 'SHA-384' };
  const keys = await crypto.subtle.generateKey(algorithm, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date(Date.now() - YEAR_MS),
    notAfter: notAfter ?? new Date(Date.now() + YEAR_MS),
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    signingAlgorithm: algorithm,
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...markerOids.map((oid) => new Extension(oid, false, ASN1_NULL)),
    ],
  });
  return { certificate, privateKey: keys.privateKey };
}

/** Generates a chain with the curves and marker extensions of the App Store's. */
export async function createCertificateChain(
  overrides: ChainOverrides = {},
): Promise<CertificateChain> {
  const root = await createCertifiedKey({
    subject: 'CN=Duskdial Dev Root',
    namedCurve: 'P-384',
    isAuthority: true,
    markerOids: [],
    ...overrides.root,
  });
  const intermediate = await createCertifiedKey({
    subject: 'CN=Duskdial Dev Intermediate',
    namedCurve: 'P-384',
    isAuthority: true,
    markerOids: [INTERMEDIATE_MARKER_OID],
    issuer: root,
    ...overrides.intermediate,
  });
  const leaf = await createCertifiedKey({
    subject: 'CN=Duskdial Dev Receipt Signing',
    namedCurve: 'P-256',
    isAuthority: false,
    markerOids: [LEAF_MARKER_OID],
    issuer: intermediate,
    ...overrides.leaf,
  });
  return { leaf, intermediate, root };
}
