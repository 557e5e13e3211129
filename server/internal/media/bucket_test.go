package media_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"sweatproof/server/internal/media"
)

// createDirectoryWithMetadata returns a directory as version 1.0.0 wrote it.
func createDirectoryWithMetadata(t *testing.T) string {
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "a.jpg"), []byte("image"), 0o600))
	require.NoError(t, os.WriteFile(filepath.Join(directory, "a.jpg.attrs"), []byte(`{"user.content_type":"image/jpeg"}`), 0o600))
	return directory
}

func TestImageWithMetadataFileIsReadable(t *testing.T) {
	bucket, err := media.OpenBucket(t.Context(), "file://"+createDirectoryWithMetadata(t))
	require.NoError(t, err)
	defer bucket.Close()

	content, err := bucket.ReadAll(t.Context(), "a.jpg")

	require.NoError(t, err)
	require.Equal(t, "image", string(content))
}

func TestMetadataFileIsDeletedWithItsImage(t *testing.T) {
	directory := createDirectoryWithMetadata(t)
	bucket, err := media.OpenBucket(t.Context(), "file://"+directory)
	require.NoError(t, err)
	defer bucket.Close()

	require.NoError(t, bucket.Delete(t.Context(), "a.jpg"))

	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	require.Empty(t, entries)
}
