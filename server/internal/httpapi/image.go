package httpapi

import (
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net/url"

	"github.com/samber/lo"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/media"
)

// ImageHandlers serves image files.
type ImageHandlers struct {
	Images *media.Store
}

func (h ImageHandlers) GetImage(ctx context.Context, request api.GetImageRequestObject) (api.GetImageResponseObject, error) {
	reader, err := h.Images.OpenForViewer(ctx, request.ImageID, getUserID(ctx), lo.FromPtr(request.Params.Thumbnail))
	if err != nil {
		return nil, err
	}
	return api.GetImage200ImageJpegResponse{Body: reader, ContentLength: reader.Size()}, nil
}

// upload is a multipart form with one image.
type upload struct {
	image  []byte
	fields url.Values
}

func readUpload(form *multipart.Reader) (upload, error) {
	received := upload{fields: url.Values{}}
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return upload{}, toRequestError(err)
		}
		data, err := io.ReadAll(part)
		if err != nil {
			return upload{}, toRequestError(err)
		}
		if part.FormName() == "image" {
			received.image = data
		} else {
			received.fields.Set(part.FormName(), string(data))
		}
	}
	switch size := len(received.image); {
	case size == 0:
		return upload{}, apperror.New(api.ErrorCodeInvalidRequest, "the form part image is missing or empty")
	case size > media.MaxUploadBytes:
		return upload{}, apperror.New(api.ErrorCodePayloadTooLarge, "image has %d bytes; the limit is %d", size, media.MaxUploadBytes)
	}
	return received, nil
}
