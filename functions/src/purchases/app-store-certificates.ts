import 'reflect-metadata';

import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';

// Apple's root also certifies developers' own keys. Only these extensions mark the App Store's.
export const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';
export const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';

export function parseCertificate(base64Der: string): X509Certificate {
  return new X509Certificate(Buffer.from(base64Der, 'base64'));
}

async function checkIssuer(certificate: X509Certificate, issuer: X509Certificate): Promise<void> {
  const isIssued =
    certificate.issuer === issuer.subject &&
    (await certificate.verify({ publicKey: issuer, signatureOnly: true }));
  if (!isIssued) throw new Error(`"${certificate.subject}" is not issued by "${issuer.subject}"`);
  if (!issuer.getExtension(BasicConstraintsExtension)?.ca) {
    throw new Error(`"${issuer.subject}" is not a certificate authority`);
  }
}

function checkMarker(certificate: X509Certificate, oid: string): void {
  if (!certificate.getExtension(oid)) {
    throw new Error(`"${certificate.subject}" lacks extension ${oid}`);
  }
}

function checkValidity(certificate: X509Certificate, date: Date): void {
  const isValid = certificate.notBefore <= date && date <= certificate.notAfter;
  if (!isValid) throw new Error(`"${certificate.subject}" is not valid at ${date.toISOString()}`);
}

/**
 * Returns the leaf of `chain`, a JWS `x5c` header, or throws. The chain's own root is ignored.
 * Validity is checked at `signedDate`, because a receipt outlives the certificate that signed it.
 */
export async function verifyCertificateChain(
  chain: string[],
  root: X509Certificate,
  signedDate: Date,
): Promise<X509Certificate> {
  const [leaf, intermediate] = chain.slice(0, 2).map(parseCertificate);
  if (!leaf || !intermediate || chain.length !== 3) {
    throw new Error(`x5c must have 3 certificates, received ${chain.length}`);
  }
  await checkIssuer(intermediate, root);
  await checkIssuer(leaf, intermediate);
  checkMarker(intermediate, INTERMEDIATE_MARKER_OID);
  checkMarker(leaf, LEAF_MARKER_OID);
  [root, intermediate, leaf].forEach((certificate) => checkValidity(certificate, signedDate));
  return leaf;
}
