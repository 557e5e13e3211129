package media

import (
	"context"
	"errors"
	"net/url"
	"os"
	"path/filepath"

	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
)

// OpenBucket opens the directory or S3 bucket at storageURL.
func OpenBucket(ctx context.Context, storageURL string) (*blob.Bucket, error) {
	if parsed, err := url.Parse(storageURL); err == nil && parsed.Scheme == fileblob.Scheme {
		opener := fileblob.URLOpener{Options: fileblob.Options{
			// A rename from the system's temporary directory fails on a mounted volume.
			NoTempDir: true,
			// A metadata file that a power failure truncates makes its image unreadable.
			Metadata: fileblob.MetadataDontWrite,
		}}
		return opener.OpenBucketURL(ctx, parsed)
	}
	return blob.OpenBucket(ctx, storageURL)
}

// writeDurably returns once content would survive a power failure. S3
// guarantees that, whereas fileblob does not flush what it writes.
func writeDurably(ctx context.Context, bucket *blob.Bucket, key string, content []byte) error {
	var temporaryFile *os.File
	err := bucket.WriteAll(ctx, key, content, &blob.WriterOptions{
		ContentType: "image/jpeg",
		BeforeWrite: func(as func(any) bool) error {
			as(&temporaryFile)
			return nil
		},
	})
	if err != nil || temporaryFile == nil {
		return err
	}
	directory := filepath.Dir(temporaryFile.Name())
	return errors.Join(syncPath(filepath.Join(directory, key)), syncPath(directory))
}

func syncPath(path string) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(file.Sync(), file.Close())
}
