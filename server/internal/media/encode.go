package media

import (
	"bytes"
	"errors"
	"image"
	"image/color"
	"net/http"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/errgroup"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/model"
)

const (
	// MaxUploadBytes limits the size of an uploaded file.
	MaxUploadBytes = 10 << 20

	maxPixelCount    = 50_000_000
	thumbnailMaxEdge = 640
	jpegQuality      = 85
)

var maxEdgeByPurpose = map[model.ImagePurpose]int{
	model.ImageAvatar: 512,
	model.ImageSelfie: 1600,
	model.ImageChat:   2048,
}

type encodedImage struct {
	full      []byte
	thumbnail []byte
	size      image.Point
}

// countPixels checks the format and the declared size without decoding pixels.
func countPixels(data []byte) (int64, error) {
	// imaging also registers a TIFF decoder, which a crafted file can crash.
	if contentType := http.DetectContentType(data); contentType != "image/jpeg" && contentType != "image/png" {
		return 0, apperror.New(api.ErrorCodeInvalidImage, "image must be JPEG or PNG, got %s", contentType)
	}
	header, _, err := image.DecodeConfig(bytes.NewReader(data))
	if err != nil {
		return 0, apperror.New(api.ErrorCodeInvalidImage, "image header cannot be decoded: %v", err)
	}
	pixelCount := int64(header.Width) * int64(header.Height)
	if pixelCount == 0 || pixelCount > maxPixelCount {
		return 0, apperror.New(api.ErrorCodeInvalidImage, "image is %d x %d pixels; the limit is %d megapixels",
			header.Width, header.Height, maxPixelCount/1_000_000)
	}
	return pixelCount, nil
}

// encodeImage turns an upload into upright JPEG files without metadata.
func encodeImage(data []byte, maxEdge int) (encodedImage, error) {
	decoded, err := imaging.Decode(bytes.NewReader(data), imaging.AutoOrientation(true))
	if err != nil {
		return encodedImage{}, apperror.New(api.ErrorCodeInvalidImage, "image cannot be decoded: %v", err)
	}
	full := removeTransparency(scaleDown(decoded, maxEdge))
	encoded := encodedImage{size: full.Bounds().Size()}
	var group errgroup.Group
	group.Go(func() (err error) {
		encoded.thumbnail, err = encodeJPEG(scaleDown(full, thumbnailMaxEdge))
		return err
	})
	encoded.full, err = encodeJPEG(full)
	err = errors.Join(err, group.Wait())
	return encoded, err
}

func scaleDown(source image.Image, maxEdge int) image.Image {
	switch size := source.Bounds().Size(); {
	case max(size.X, size.Y) <= maxEdge:
		return source
	case size.X >= size.Y:
		return imaging.Resize(source, maxEdge, 0, imaging.Linear)
	default:
		return imaging.Resize(source, 0, maxEdge, imaging.Linear)
	}
}

// removeTransparency draws on white; the JPEG encoder would use black.
func removeTransparency(source image.Image) image.Image {
	if opacity, ok := source.(interface{ Opaque() bool }); ok && opacity.Opaque() {
		return source
	}
	size := source.Bounds().Size()
	return imaging.Overlay(imaging.New(size.X, size.Y, color.White), source, image.Point{}, 1)
}

func encodeJPEG(source image.Image) ([]byte, error) {
	var buffer bytes.Buffer
	err := imaging.Encode(&buffer, source, imaging.JPEG, imaging.JPEGQuality(jpegQuality))
	return buffer.Bytes(), err
}
