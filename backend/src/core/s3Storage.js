import { paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';

/** Has the interface of `createDirectoryStorage`, on an S3-compatible server. */
export function createS3Storage(settings) {
  const Bucket = settings.s3Bucket;
  const client = new S3({
    endpoint: settings.s3Endpoint,
    region: settings.s3Region,
    credentials: {
      accessKeyId: settings.s3AccessKeyId,
      secretAccessKey: settings.s3SecretAccessKey,
    },
    forcePathStyle: Boolean(settings.s3Endpoint),
    // Many S3-compatible servers reject the trailing checksums that the SDK sends by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 10_000, socketTimeout: 120_000 },
  });

  return {
    async writeObject(key, { body, sizeBytes }) {
      await client.putObject({ Bucket, Key: key, Body: body, ContentLength: sizeBytes });
    },

    async openObject(key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      return (await client.getObject({ Bucket, Key: key, Range })).Body;
    },

    async removeObjects(prefix) {
      for await (const page of paginateListObjectsV2({ client }, { Bucket, Prefix: prefix })) {
        for (const { Key } of page.Contents ?? []) await client.deleteObject({ Bucket, Key });
      }
    },

    checkAccess: () => client.headBucket({ Bucket }),
  };
}
