// Package media re-encodes uploaded images and keeps their files.
package media

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gocloud.dev/blob"
	"gocloud.dev/gcerrors"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/model"
)

// uploadTimeout is how long the files of an interrupted upload are kept.
const uploadTimeout = 10 * time.Minute

// Store keeps image files in a bucket, in step with the images table.
type Store struct {
	db     *gorm.DB
	bucket *blob.Bucket
	clock  clockwork.Clock
	// decodedPixels bounds the memory of concurrent uploads.
	decodedPixels *semaphore.Weighted
}

// NewStore returns a Store over a bucket from OpenBucket.
func NewStore(db *gorm.DB, bucket *blob.Bucket, clock clockwork.Clock) *Store {
	return &Store{db: db, bucket: bucket, clock: clock, decodedPixels: semaphore.NewWeighted(maxPixelCount)}
}

// Upload is an image file as a user sent it.
type Upload struct {
	Data     []byte
	Purpose  model.ImagePurpose
	OwnerID  uuid.UUID
	LeagueID *uuid.UUID
}

// Save writes the upload's files and then calls commit, which passes the image
// to Register inside its transaction. The files of an image that is not
// registered are deleted, also if the process is killed in between.
func (s *Store) Save(ctx context.Context, upload Upload, commit func(image model.Image) error) error {
	encoded, err := s.encode(ctx, upload)
	if err != nil {
		return err
	}
	image := model.Image{
		ID:        model.NewID(),
		OwnerID:   upload.OwnerID,
		LeagueID:  upload.LeagueID,
		Purpose:   upload.Purpose,
		Width:     encoded.size.X,
		Height:    encoded.size.Y,
		CreatedAt: model.ReadClock(s.clock),
	}
	deletion := fileDeletion{ImageID: image.ID, DueAt: image.CreatedAt.Add(uploadTimeout)}
	if err := s.db.WithContext(ctx).Create(&deletion).Error; err != nil {
		return err
	}
	if err = s.writeFiles(ctx, image.ID, encoded); err == nil {
		err = commit(image)
	}
	if err != nil {
		return errors.Join(err, s.db.WithContext(context.WithoutCancel(ctx)).
			Model(&deletion).Update("due_at", image.CreatedAt).Error)
	}
	return nil
}

// Register makes a saved image permanent. The transaction must have locked the
// image's owner, so that it cannot race the deletion of that account.
func Register(db *gorm.DB, image model.Image) error {
	if err := db.Delete(&fileDeletion{ImageID: image.ID}).Error; err != nil {
		return err
	}
	return db.Create(&image).Error
}

// OpenForViewer returns an image's file after checking that viewerID may see it.
func (s *Store) OpenForViewer(ctx context.Context, imageID, viewerID uuid.UUID, isThumbnail bool) (*blob.Reader, error) {
	if err := access.RequireImageAccess(s.db.WithContext(ctx), imageID, viewerID); err != nil {
		return nil, err
	}
	return s.Open(ctx, imageID, isThumbnail)
}

// Open returns an image's file. The caller is responsible for the access check.
func (s *Store) Open(ctx context.Context, imageID uuid.UUID, isThumbnail bool) (*blob.Reader, error) {
	reader, err := s.bucket.NewReader(ctx, getKey(imageID, isThumbnail), nil)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil, apperror.ErrNotFound
	}
	return reader, err
}

func (s *Store) encode(ctx context.Context, upload Upload) (encodedImage, error) {
	pixelCount, err := countPixels(upload.Data)
	if err != nil {
		return encodedImage{}, err
	}
	if err := s.decodedPixels.Acquire(ctx, pixelCount); err != nil {
		return encodedImage{}, err
	}
	defer s.decodedPixels.Release(pixelCount)
	return encodeImage(upload.Data, maxEdgeByPurpose[upload.Purpose])
}

func (s *Store) writeFiles(ctx context.Context, imageID uuid.UUID, encoded encodedImage) error {
	err := errors.Join(
		writeDurably(ctx, s.bucket, getKey(imageID, false), encoded.full),
		writeDurably(ctx, s.bucket, getKey(imageID, true), encoded.thumbnail),
	)
	if err != nil {
		return fmt.Errorf("%w: %w", apperror.New(api.ErrorCodeUnavailable, "image storage is not writable"), err)
	}
	return nil
}

func getKey(imageID uuid.UUID, isThumbnail bool) string {
	if isThumbnail {
		return imageID.String() + ".thumbnail.jpg"
	}
	return imageID.String() + ".jpg"
}
