import { AwsV4Signer } from 'aws4fetch';
import type { Request } from 'express';

import type { S3Credentials } from '@functions/storage/s3-object-storage';

const DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)Z$/;

/** Checks the expiry and the Signature Version 4 of a presigned request, with its signed headers. */
export async function isAuthorizedRequest(
  request: Request,
  credentials: S3Credentials,
): Promise<boolean> {
  const url = new URL(request.originalUrl, `http://${request.get('Host')}`);
  const getParameter = (name: string): string => url.searchParams.get(`X-Amz-${name}`) ?? '';

  const datetime = getParameter('Date');
  const signedAt = Date.parse(datetime.replace(DATE_PATTERN, '$1-$2-$3T$4:$5:$6Z'));
  const isUnexpired = Date.now() <= signedAt + Number(getParameter('Expires')) * 1000;
  if (!isUnexpired) return false;

  const signature = getParameter('Signature');
  const signedHeaderNames = getParameter('SignedHeaders').split(';');
  url.searchParams.delete('X-Amz-Signature');
  const signer = new AwsV4Signer({
    ...credentials,
    service: 's3',
    method: request.method,
    url: url.href,
    headers: Object.entries(request.headers)
      .filter(([name]) => signedHeaderNames.includes(name))
      .map(([name, value]): [string, string] => [name, String(value)]),
    datetime,
    signQuery: true,
    allHeaders: true,
  });
  return signature === (await signer.signature());
}
